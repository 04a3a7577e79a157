import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, textColors } from '../../utils/theme.js';
import { Tappable } from '../common/Tappable.jsx';
import { describeItem } from '../posts/postFacts.js';
import { Picture } from '../posts/Picture.jsx';
import { ColorWash } from './ColorWash.jsx';
import { TOOLS } from './tools.js';

export const THUMB_SIZE = 72;

const STATES = { storing: ', being stored', failed: ', not stored', ready: '' };
const SPOKEN_LENGTH = 60;

function Mark({ item }) {
  const Icon = TOOLS[item.kind].icon;
  if (item.state === 'storing') return <ActivityIndicator aria-hidden color={colors.accent} />;
  if (item.state === 'failed') return <CircleAlert size={22} color={colors.danger} />;
  if (item.kind === 'text') return <Icon size={22} color={textColors[item.bgColor].ink} />;
  if (!item.previewFile) return <Icon size={22} color={colors.accent} />;
  return item.kind === 'video' ? (
    <View style={styles.play}>
      <Play size={12} color={colors.text} fill={colors.text} />
    </View>
  ) : null;
}

/** The frame of every square in the draft's strip. */
export function Thumb({ selected, faceStyle, children, ...rest }) {
  return (
    <Tappable style={[styles.ring, selected && styles.selected]} {...rest}>
      <View aria-hidden style={[styles.face, faceStyle]}>
        {children}
      </View>
    </Tappable>
  );
}

export function DraftThumb({ item, number, selected, onPress }) {
  const summary = Array.from(describeItem(item)).slice(0, SPOKEN_LENGTH).join('');
  return (
    <Thumb
      label={`Item ${number}, ${summary}${STATES[item.state]}`}
      aria-current={selected}
      accessibilityState={{ selected }}
      selected={selected}
      onPress={onPress}
      faceStyle={item.kind === 'voice' ? styles.voice : styles.plain}
    >
      {item.kind === 'text' ? <ColorWash name={item.bgColor} /> : null}
      {item.previewFile ? <Picture postId={null} item={item} /> : null}
      <View>
        <Mark item={item} />
      </View>
    </Thumb>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    padding: 2,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
  },
  plain: { backgroundColor: colors.raised },
  voice: { backgroundColor: colors.accentFill },
  play: { padding: 7, borderRadius: radius.full, backgroundColor: colors.scrim },
});
