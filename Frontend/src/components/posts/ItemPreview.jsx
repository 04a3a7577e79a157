import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { clock } from '../../utils/time.js';
import { AppText } from '../common/AppText.jsx';
import { Picture } from './Picture.jsx';
import { TextPanel } from './TextPanel.jsx';
import { Waveform } from './Waveform.jsx';

/** Fills its parent with a still likeness of an item, without fetching the item's full file. */
export function ItemPreview({ postId, item, size }) {
  if (item.kind === 'text') {
    return <TextPanel text={item.text} bgColor={item.bgColor} size={size} overflow="clip" />;
  }
  if (item.kind === 'voice') {
    return (
      <View style={styles.voice}>
        <Mic size={22} color={colors.accent} />
        <Waveform levels={item.waveform} style={styles.wave} />
        <AppText variant="small" tone="quiet">
          {clock(item.durationSec)}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Picture postId={postId} item={item} />
      {item.kind === 'video' && (
        <View style={styles.length}>
          <Play size={12} color={colors.text} fill={colors.text} />
          <AppText variant="small">{clock(item.durationSec)}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  voice: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingTop: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.accentFill,
  },
  wave: { alignSelf: 'stretch', marginHorizontal: space.lg },
  length: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
});
