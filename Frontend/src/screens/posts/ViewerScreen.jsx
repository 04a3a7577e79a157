import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../components/common/Header.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { PagerDots } from '../../components/posts/PagerDots.jsx';
import { PostByline } from '../../components/posts/PostByline.jsx';
import { canShare, shareLabel } from '../../components/posts/postFacts.js';
import { ViewerPages } from '../../components/viewer/ViewerPages.jsx';
import { usePostOrClose } from '../../hooks/usePostOrClose.js';
import { useScreenshotGuard } from '../../hooks/useScreenshotGuard.js';
import { leave } from '../../utils/moves.js';
import { colors, sizes } from '../../utils/theme.js';

/** How far an item is pulled down before the viewer around it has faded away. */
const FADE_DISTANCE = 480;

export function ViewerScreen({ navigation, route }) {
  const { postId, index: firstIndex = 0 } = route.params;
  const post = usePostOrClose(postId);
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(firstIndex);
  const [frame, setFrame] = useState(null);
  useScreenshotGuard(post ? [post] : []);

  const drop = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - drop.get() / FADE_DISTANCE) }));
  const close = () => leave(navigation);

  function measure({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setFrame({ width, height });
  }

  if (!post) return null;
  const share = canShare(post) && (
    <IconButton
      icon={UserPlus}
      label={shareLabel(post)}
      onPress={() => navigation.navigate('ShareSheet', { postId })}
    />
  );

  return (
    <View
      role="dialog"
      aria-label="Viewer"
      onAccessibilityEscape={close}
      style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Animated.View style={[styles.backdrop, fading]} />
      <Animated.View style={fading}>
        <Header left={<IconButton icon={X} label="Close" onPress={close} />} right={share}>
          <PostByline post={post} lines={1} />
        </Header>
      </Animated.View>
      <View style={styles.stage} onLayout={measure}>
        {frame && (
          <ViewerPages {...{ post, index, frame, drop }} onIndexChange={setIndex} onClose={close} />
        )}
      </View>
      <Animated.View style={[styles.foot, fading]}>
        <PagerDots index={index} count={post.items.length} onChange={setIndex} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.black },
  stage: { flex: 1 },
  foot: { minHeight: sizes.button, justifyContent: 'center' },
});
