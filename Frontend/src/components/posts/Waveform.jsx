import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { peaks } from '../../utils/peaks.js';
import { colors } from '../../utils/theme.js';

const BAR = 3;
const PITCH = 5.5;
/** A quiet clip is drawn taller so that it has a shape, but silence is not blown up. */
const LEAST_PEAK = 30;

/** Draws `levels` (0 to 100) across its width, in the accent colour up to `progress` (0 to 1). */
export function Waveform({ levels, progress = 0, height = 32, style }) {
  const [width, setWidth] = useState(0);
  const bars = peaks(levels ?? [], Math.floor(width / PITCH));
  const peak = Math.max(LEAST_PEAK, ...bars);
  const strokes = bars.map((level, bar) => {
    const length = Math.max(1, (level / peak) * (height - BAR));
    return `M${(bar + 0.5) * PITCH} ${(height - length) / 2}v${length}`;
  });
  const played = Math.round(progress * bars.length);

  return (
    <View
      style={[{ height }, style]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg
        width={width}
        height={height}
        style={styles.bars}
        strokeWidth={BAR}
        strokeLinecap="round"
      >
        <Path d={strokes.slice(0, played).join('')} stroke={colors.accent} />
        <Path d={strokes.slice(played).join('')} stroke={colors.faint} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', pointerEvents: 'none' },
});
