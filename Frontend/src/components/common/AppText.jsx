import { StyleSheet, Text } from 'react-native';
import { isRightToLeft } from '../../utils/direction.js';
import { fonts, fontSizes, tones } from '../../utils/theme.js';

/** Type that is large already grows less, so that a single word still fits a narrow phone. */
const MAX_GROWTH = { hero: 1.2, display: 1.3, title: 1.5 };

const LEFT_TO_RIGHT_MARK = '\u200E';

/**
 * variant: hero 42, display 34, title 26, subtitle 20 (serif); heading 17, strong 15 (bold);
 *   body 15, small 13, tiny 11; label 11 (bold).
 * tone: a key of `tones`. align: left, center or right; without it, text lies the way it reads.
 * sentence: the app's own words, which run left to right even if they start with an Arabic name.
 */
export function AppText({
  variant = 'body',
  tone = 'text',
  align,
  sentence = false,
  style,
  children,
  ...rest
}) {
  const startsOnRight = typeof children === 'string' && isRightToLeft(children);
  return (
    <Text
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      style={[
        styles[variant],
        { color: tones[tone].ink },
        startsOnRight && !sentence && styles.flipped,
        align && { textAlign: align },
        style,
      ]}
      {...rest}
    >
      {startsOnRight && sentence ? LEFT_TO_RIGHT_MARK + children : children}
    </Text>
  );
}

/** The serif's own digits are small, and its 0 looks like its o. */
const serif = { fontFamily: fonts.serif, fontVariant: ['lining-nums'] };

const styles = StyleSheet.create({
  hero: { ...serif, fontSize: fontSizes.hero, lineHeight: 48 },
  display: { ...serif, fontSize: fontSizes.display, lineHeight: 42 },
  title: { ...serif, fontSize: fontSizes.xxl, lineHeight: 34 },
  subtitle: { ...serif, fontSize: fontSizes.xl, lineHeight: 28 },
  heading: { fontFamily: fonts.bold, fontSize: fontSizes.lg, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: fontSizes.md, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.md, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: fontSizes.sm, lineHeight: 18 },
  tiny: { fontFamily: fonts.regular, fontSize: fontSizes.xs, lineHeight: 15 },
  label: { fontFamily: fonts.bold, fontSize: fontSizes.xs, lineHeight: 15 },
  flipped: { textAlign: 'right', writingDirection: 'rtl' },
});
