import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Tappable } from './Tappable.jsx';

/**
 * A tinted line that explains or warns. text, icon, tone (accent unless given).
 * growth: the most that its text follows the system's font size.
 * onPress makes it one control with a chevron; otherwise children, such as a button, go beneath.
 */
export function Notice({ text, icon: Icon, tone = 'accent', growth, style, children, ...rest }) {
  const { ink, fill, line } = tones[tone];
  const look = [styles.notice, { backgroundColor: fill, borderColor: line }, style];
  const content = (
    <>
      {Icon ? <Icon size={18} color={ink} /> : null}
      <View style={styles.words}>
        <AppText sentence variant="small" maxFontSizeMultiplier={growth}>
          {text}
        </AppText>
        {children}
      </View>
    </>
  );
  return rest.onPress ? (
    <Tappable label={text} style={look} {...rest}>
      {content}
      <ChevronRight size={18} color={colors.quiet} />
    </Tappable>
  ) : (
    <View style={look} {...rest}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  words: { flex: 1, gap: space.sm },
});
