import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, sizes, space } from '../../utils/theme.js';

/** Keeps a focused field's error line and the button under it above the keyboard as well. */
const ROOM_UNDER_FIELD = sizes.button + space.xxl + space.lg;

/**
 * A screen's frame: safe areas, room for the keyboard, and a centred column on a tablet.
 * header: a Header. footer: stays at the bottom and above the keyboard, padded by 16.
 * scroll: children scroll, padded and spaced by 16. Without it they fill the column edge to edge,
 * as a list should. style, contentStyle, footerStyle: of the whole, the column and the footer.
 */
export function Screen({
  header,
  scroll = false,
  footer,
  style,
  contentStyle,
  footerStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const frame = [
    styles.frame,
    {
      paddingTop: insets.top,
      paddingBottom: bottom,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    },
    style,
  ];
  const foot = footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null;

  if (!scroll) {
    return (
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <View style={frame}>
          {header}
          <View style={[styles.fill, column, contentStyle]}>{children}</View>
          {foot}
        </View>
      </KeyboardAvoidingView>
    );
  }

  return (
    <View style={frame}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={foot ? footerHeight + space.xxl : ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, styles.padded, contentStyle]}>{children}</View>
      </KeyboardAwareScrollView>
      {foot ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={styles.ground}
        >
          {foot}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.ground },
  ground: { backgroundColor: colors.ground },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { ...column, gap: space.md, padding: space.md, paddingBottom: space.xl },
  footer: { ...column, gap: 12, paddingHorizontal: space.md, paddingVertical: 12 },
});
