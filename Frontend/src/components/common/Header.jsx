import { NavigationContext } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNarrow } from '../../hooks/useCramped.js';
import { leave } from '../../utils/moves.js';
import { colors, column, fonts, sizes, space } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { IconButton } from './IconButton.jsx';

/**
 * The bar over a screen. title: centred, or with `large` the coral italic of a tab.
 * back: true for the Back button, or a function for it to call. left, right: controls.
 * children: take the title's place, as the person does in a chat.
 */
export function Header({ title, large = false, back = false, left, right, children }) {
  const navigation = useContext(NavigationContext);
  const goBack = back === true ? () => leave(navigation) : back;
  const start = back ? <IconButton icon={ArrowLeft} label="Back" onPress={goBack} /> : left;
  const centred = !large && !children;
  // Equal sides centre the title on the screen. With no room for them, the controls come first.
  const narrow = useNarrow();
  const side = [styles.side, centred && styles.place, centred && !narrow && styles.fill];

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {start || centred ? <View style={side}>{start}</View> : null}
        {children ? <View style={styles.fill}>{children}</View> : null}
        {title && !children ? (
          <AppText
            role="heading"
            variant={large ? 'title' : 'heading'}
            tone={large ? 'accent' : 'text'}
            numberOfLines={narrow ? 2 : 1}
            maxFontSizeMultiplier={1.4}
            style={large ? styles.large : [styles.title, narrow && styles.fill]}
          >
            {title}
          </AppText>
        ) : null}
        <View style={[side, styles.end]}>{right}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  row: {
    ...column,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  end: { justifyContent: 'flex-end' },
  place: { minWidth: sizes.target },
  fill: { flex: 1 },
  title: { flexShrink: 1, textAlign: 'center' },
  large: { flex: 1, paddingLeft: 2, fontFamily: fonts.serifItalic },
});
