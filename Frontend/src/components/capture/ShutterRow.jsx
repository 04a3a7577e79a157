import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Tappable } from '../common/Tappable.jsx';

const SIZE = 76;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 2, fill: 'none', strokeWidth: 3 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** A lesser action beside the shutter: an icon over its name. */
export function SideAction({ label, icon: Icon, ...rest }) {
  return (
    <Tappable label={label} style={styles.action} {...rest}>
      <View style={styles.actionDisc}>
        <Icon size={20} color={colors.text} />
      </View>
      <AppText variant="tiny" tone="quiet" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Tappable>
  );
}

/**
 * The shutter between a `left` and a `right` action. With an `icon` it is a record button, and
 * while it records, `used` (0 to 1) is how much of the time limit its ring shows as gone.
 */
export function ShutterRow({ icon: Icon, used, left, right, ...button }) {
  const isRecording = used !== undefined;
  return (
    <>
      <View style={styles.side}>{isRecording ? null : left}</View>
      <Tappable style={styles.shutter} {...button}>
        <Svg width={SIZE} height={SIZE} style={styles.ring}>
          <Circle {...RING} stroke={isRecording ? colors.faint : colors.text} />
          {isRecording ? (
            <Circle
              {...RING}
              stroke={colors.accent}
              strokeDasharray={[used * RING_LENGTH, RING_LENGTH]}
            />
          ) : null}
        </Svg>
        <View style={[styles.core, Icon && styles.record, isRecording && styles.stop]}>
          {Icon && !isRecording ? <Icon size={26} color={colors.onAccent} /> : null}
        </View>
      </Tappable>
      <View style={styles.side}>{isRecording ? null : right}</View>
    </>
  );
}

const round = (size) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: size / 2,
});

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center' },
  shutter: round(SIZE),
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  core: { ...round(62), backgroundColor: colors.text },
  record: { backgroundColor: colors.accent },
  stop: { width: 28, height: 28, borderRadius: radius.sm },
  action: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  actionDisc: { ...round(44), backgroundColor: colors.raised },
});
