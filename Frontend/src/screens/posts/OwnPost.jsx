import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../../components/common/AppText.jsx';
import { Button } from '../../components/common/Button.jsx';
import { Header } from '../../components/common/Header.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { canShare, shareLabel } from '../../components/posts/postFacts.js';
import { PostStage } from '../../components/posts/PostStage.jsx';
import { SendStatus } from '../../components/posts/SendStatus.jsx';
import { StateTag } from '../../components/posts/StateTag.jsx';
import { AudienceList } from '../../components/sharing/AudienceList.jsx';
import { AudienceNote } from '../../components/sharing/AudienceNote.jsx';
import { useCramped } from '../../hooks/useCramped.js';
import { useOwnPostActions } from '../../hooks/useOwnPostActions.js';
import { useAudienceQuery } from '../../store/slices/posts.js';
import { space } from '../../utils/theme.js';
import { longDate } from '../../utils/time.js';

const NOT_READ_YET = { recipients: [], otherScreenshots: [] };

/** Post Detail for the owner. */
export function OwnPost({ post }) {
  const navigation = useNavigation();
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { data: audience = NOT_READ_YET, isSuccess } = useAudienceQuery(post.id);
  const actions = useOwnPostActions(post, audience.recipients);

  const cramped = useCramped();
  const takeBack = post.state === 'shared' && {
    label: 'Make private again',
    icon: Lock,
    onPress: actions.makePrivate,
  };
  const corner = (
    <>
      {takeBack && cramped && <IconButton {...takeBack} />}
      {post.state !== 'deleting' && (
        <IconButton icon={Trash} label="Delete post" onPress={actions.remove} />
      )}
    </>
  );
  const footer = canShare(post) && !typing && (
    <>
      <Button
        label={shareLabel(post)}
        icon={UserPlus}
        onPress={() => navigation.navigate('ShareSheet', { postId: post.id })}
      />
      {takeBack && !cramped && <Button variant="secondary" {...takeBack} />}
    </>
  );

  return (
    <Screen header={<Header back title="Your post" right={corner} />} footer={footer}>
      <AudienceList
        audience={audience}
        actions={canShare(post) ? actions : null}
        note={isSuccess && <AudienceNote post={post} audience={audience} />}
        header={
          <>
            <OfflineBanner />
            <PostStage post={post} />
            <View style={styles.facts}>
              <AppText variant="small" tone="quiet">
                {longDate(post.createdAt)}
              </AppText>
              <StateTag post={post} />
            </View>
            <SendStatus post={post} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
