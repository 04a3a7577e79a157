import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/common/Button.jsx';
import { Chip } from '../../components/common/Chip.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { SheetPanel } from '../../components/common/SheetPanel.jsx';
import { Spinner } from '../../components/common/Spinner.jsx';
import { UnknownAudience } from '../../components/sharing/AudienceNote.jsx';
import { AudiencePicker } from '../../components/sharing/AudiencePicker.jsx';
import { ChoiceList } from '../../components/sharing/ChoiceList.jsx';
import { useAudienceChoice } from '../../components/sharing/useAudienceChoice.js';
import { audienceSentence, confirmLabel } from '../../components/sharing/words.js';
import { usePostOrClose } from '../../hooks/usePostOrClose.js';
import { useSharePostMutation } from '../../store/slices/posts.js';

export function ShareSheetScreen({ navigation, route }) {
  const { postId } = route.params;
  usePostOrClose(postId);
  const choice = useAudienceChoice(postId);
  const [share, sharing] = useSharePostMutation();
  const [naming, setNaming] = useState(false);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const { circle, changes } = choice;
  const members = [...choice.audience.values()];
  const close = () => navigation.goBack();

  async function confirm() {
    const { error } = await share({ postId, recipients: changes });
    if (!error) close();
  }

  function whyNoChoice() {
    if (!choice.ready) return <Spinner />;
    if (!choice.known) return <UnknownAudience />;
    if (circle.friends.length > 0) return null;
    const addFriend = () => navigation.popTo('Tabs', { screen: 'Friends', params: { tab: 'add' } });
    return (
      <EmptyState
        icon={Users}
        title="No friends here yet"
        body="A post can be shared only with friends. This one stays with you until then."
        action={{ label: 'Add a friend', onPress: addFriend }}
      />
    );
  }

  const names = (
    <>
      <Chip
        icon={ArrowLeft}
        label="All friends and groups"
        onPress={() => setNaming(false)}
        style={styles.back}
      />
      <ChoiceList
        sections={[{ title: 'Will see this', users: members.map((member) => member.user) }]}
        choice={choice}
        emptyText="No one is chosen."
      />
    </>
  );

  // Above a keyboard there is no room for the sentence, and nothing is shared without it in view.
  const footer = typing ? (
    <Button small variant="secondary" label="Done" onPress={Keyboard.dismiss} />
  ) : (
    <>
      <Notice
        aria-live="polite"
        icon={Eye}
        tone={members.length > 0 ? 'accent' : 'quiet'}
        text={audienceSentence(members)}
        {...(members.length > 0 && !naming && { onPress: () => setNaming(true) })}
      />
      <Button
        label={confirmLabel(changes, circle.current)}
        disabled={changes.length === 0}
        loading={sharing.isLoading}
        onPress={confirm}
      />
    </>
  );

  const obstacle = whyNoChoice();
  return (
    <SheetPanel title="Who sees this?" scroll={false} onClose={close} footer={!obstacle && footer}>
      {obstacle ?? (naming ? names : <AudiencePicker choice={choice} />)}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  back: { alignSelf: 'flex-start' },
});
