import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../../utils/theme.js';
import { Tappable } from '../common/Tappable.jsx';

export function PlayButton({ playback, noun }) {
  const { playing, loading, toggle } = playback;
  const Icon = playing ? Pause : Play;
  return (
    <Tappable
      label={`${playing ? 'Pause' : 'Play'} ${noun}`}
      onPress={toggle}
      style={styles.button}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Icon size={20} color={colors.onAccent} fill={playing ? colors.onAccent : 'none'} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
