import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common/AppText.jsx';
import { fonts, space } from '../../utils/theme.js';

const NARROW = 360;

/** A headline whose `turn` follows in coral italic, and a quiet sentence beneath. */
export function Introduction({ lead, turn, large = false, children }) {
  const { width } = useWindowDimensions();
  const variant = large && width >= NARROW ? 'hero' : 'display';
  return (
    <View style={styles.whole}>
      <AppText role="heading" variant={variant}>
        {lead}
        <AppText variant={variant} tone="accent" style={styles.turn}>
          {turn}
        </AppText>
      </AppText>
      <AppText tone="quiet">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { gap: 12, marginBottom: space.md },
  turn: { fontFamily: fonts.serifItalic },
});
