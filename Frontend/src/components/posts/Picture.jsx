import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import { usePicture } from '../../hooks/usePicture.js';
import { colors, radius } from '../../utils/theme.js';

/**
 * One layer of a picture. Nothing goes to the image library's disk cache, where it would outlive
 * an unshare, and a new address gets a new view, which cannot be showing the picture before it.
 */
export function PictureLayer({ uri, fit, label = '', ...rest }) {
  if (!uri) return null;
  return (
    <Image
      key={uri}
      source={{ uri }}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...rest}
    />
  );
}

/** A photo or a video's first frame: its blurred placeholder at once, then its small preview. */
export function Picture({ postId, item, fit = 'cover' }) {
  const preview = usePicture(postId, item, 'preview');
  const placeholder = item.placeholder && `data:image/jpeg;base64,${item.placeholder}`;
  return (
    <>
      <PictureLayer uri={placeholder} fit={fit} />
      <PictureLayer
        uri={preview.uri}
        fit={fit}
        label={`Preview of the ${item.kind}`}
        onError={preview.onError}
      />
      {preview.error ? (
        <View style={styles.missing}>
          <View accessible role="img" aria-label="No preview" style={styles.mark}>
            <ImageOff size={20} color={colors.text} />
          </View>
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  missing: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  mark: { padding: 12, borderRadius: radius.full, backgroundColor: colors.scrim },
});
