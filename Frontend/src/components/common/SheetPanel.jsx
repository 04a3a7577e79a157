import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, motion, radius, space } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Tappable } from './Tappable.jsx';
import { useDragToClose } from './useDragToClose.js';
import { useSingleTap } from './useSingleTap.js';

const RISE = 160;
/** A title that holds a long name is set smaller, so that the name is neither broken nor cut. */
const LONG_TITLE = 36;

/**
 * A sheet's backdrop and panel, filling its parent. Use it directly as a route with
 * `{presentation: 'transparentModal', animation: 'fade'}`; anywhere else use Sheet.
 * title. footer: stays under the content. onClose: the backdrop, or a drag down on the title.
 * scroll: false for content that is a list; the panel is then tall and the content fills it.
 * The content is padded by 16 at the sides. leaving, onGone: how Sheet closes it.
 */
export function SheetPanel({
  title,
  footer,
  onClose,
  scroll = true,
  leaving = false,
  onGone,
  children,
  ...rest
}) {
  const insets = useSafeAreaInsets();
  const shown = usePresence(leaving, onGone);
  const tapOutside = useSingleTap(onClose);
  const { drag, handlers } = useDragToClose(onClose);
  const rise = shown.interpolate({ inputRange: [0, 1], outputRange: [RISE, 0] });

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
      {...rest}
    >
      <Animated.View style={[styles.stage, { opacity: shown, paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={tapOutside} style={styles.backdrop} />
        {/* A screen reader taps a control's middle, and the backdrop's lies under the panel. */}
        <Tappable label="Close" onPress={onClose} style={styles.above} />
        <Animated.View
          style={[styles.lift, !scroll && styles.tall, { transform: [{ translateY: rise }] }]}
        >
          <Animated.View
            style={[
              styles.panel,
              { paddingBottom: insets.bottom + space.md, transform: [{ translateY: drag }] },
            ]}
          >
            <View style={styles.top} {...handlers}>
              <View style={styles.handle} />
              {title ? (
                <AppText
                  sentence
                  role="heading"
                  variant={title.length > LONG_TITLE ? 'subtitle' : 'title'}
                  maxFontSizeMultiplier={1.4}
                  numberOfLines={5}
                  selectable={false}
                >
                  {title}
                </AppText>
              ) : null}
            </View>
            {scroll ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.fill, styles.content]}>{children}</View>
            )}
            {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
          </Animated.View>
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** Runs from 0 to 1 on arrival and back when leaving; under reduced motion, in no time. */
function usePresence(leaving, onGone) {
  const still = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(still ? 1 : 0));
  const settle = useEffectEvent(() => leaving && onGone?.());
  useEffect(() => {
    const duration = leaving ? motion.quick : motion.slide;
    const animation = Animated.timing(shown, {
      toValue: leaving ? 0 : 1,
      duration: still ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start(({ finished }) => finished && settle());
    return () => animation.stop();
  }, [leaving, shown, still]);
  return shown;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  above: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  lift: { ...column, flexShrink: 1 },
  tall: { height: 680 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  top: { gap: space.md, paddingHorizontal: space.md, paddingTop: 10, paddingBottom: 12 },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.faint,
  },
  content: { gap: 12, paddingHorizontal: space.md },
  footer: { paddingTop: space.md },
});
