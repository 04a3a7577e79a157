import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../utils/theme.js';

/** Alcove's mark: an arch around a coral dot. */
export function Mark() {
  return (
    <View accessible role="img" aria-label="Alcove">
      <Svg width={56} height={64} viewBox="0 0 56 64">
        <Path
          d="M4 61V28a24 24 0 0 1 48 0v33"
          fill="none"
          stroke={colors.text}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={28} cy={44} r={9} fill={colors.accent} />
      </Svg>
    </View>
  );
}
