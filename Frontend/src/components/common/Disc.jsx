import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../utils/theme.js';

/** The ringed circle behind an initial or an icon. icon: a Lucide icon, as for a group. */
export function Disc({ icon: Icon, size = 40, children }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {Icon ? <Icon size={Math.round(size * 0.45)} color={colors.accent} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.accentLine,
    backgroundColor: colors.raised,
  },
});
