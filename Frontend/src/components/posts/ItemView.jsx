import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';
import { usePicture } from '../../hooks/usePicture.js';
import { colors, column, space } from '../../utils/theme.js';
import { MediaNote } from './MediaNote.jsx';
import { Picture, PictureLayer } from './Picture.jsx';
import { TextPanel } from './TextPanel.jsx';
import { VideoPlayer } from './VideoPlayer.jsx';
import { VoicePlayer } from './VoicePlayer.jsx';

function TextItem({ item, textOverflow, children }) {
  return (
    <>
      <TextPanel text={item.text} bgColor={item.bgColor} overflow={textOverflow} />
      {children}
    </>
  );
}

function PhotoItem({ postId, item, active, children }) {
  const full = usePicture(postId, item, 'full', { enabled: active });
  return (
    <>
      <Picture postId={postId} item={item} fit="contain" />
      <PictureLayer
        uri={full.uri}
        fit="contain"
        accessible
        label="Photo"
        cachePolicy="none"
        onError={full.onError}
        // The viewer zooms into this layer, so it keeps every pixel.
        allowDownscaling={false}
      />
      {children}
      <MediaNote source={full} onRetry={full.retry} />
    </>
  );
}

function VoiceItem({ postId, item, active }) {
  return (
    <View style={styles.voice}>
      <Mic size={32} color={colors.accent} />
      <VoicePlayer
        postId={postId}
        item={item}
        active={active}
        waveHeight={64}
        style={styles.clip}
      />
    </View>
  );
}

const VIEWS = { text: TextItem, photo: PhotoItem, video: VideoPlayer, voice: VoiceItem };

/**
 * Fills its parent with one item at full quality, and plays it. Only an `active` item loads or
 * plays. `children` lie over the item and under its controls.
 */
export function ItemView({ postId, item, active = true, textOverflow = 'scroll', children }) {
  const Item = VIEWS[item.kind];
  return (
    <Item key={`${postId}:${item.id}`} {...{ postId, item, active, textOverflow }}>
      {children}
    </Item>
  );
}

const styles = StyleSheet.create({
  voice: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.sm,
    backgroundColor: colors.accentFill,
  },
  clip: { ...column, borderWidth: 0, backgroundColor: 'transparent' },
});
