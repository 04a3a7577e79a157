import UserGroup from 'lucide-react-native/icons/user-group';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/common/Button.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { SheetPanel } from '../../components/common/SheetPanel.jsx';
import { Spinner } from '../../components/common/Spinner.jsx';
import { UnknownAudience } from '../../components/sharing/AudienceNote.jsx';
import { AudiencePicker } from '../../components/sharing/AudiencePicker.jsx';
import { AudienceReview, AudienceSentence } from '../../components/sharing/AudienceReview.jsx';
import { useAudienceChoice } from '../../components/sharing/useAudienceChoice.js';
import { confirmLabel } from '../../components/sharing/words.js';
import { useBackStep } from '../../hooks/useBackStep.js';
import { useCramped } from '../../hooks/useCramped.js';
import { usePostOrClose } from '../../hooks/usePostOrClose.js';
import { useSharePostMutation } from '../../store/slices/posts.js';
import { leave } from '../../utils/moves.js';

export function ShareSheetScreen({ navigation, route }) {
  const { postId } = route.params;
  usePostOrClose(postId);
  const choice = useAudienceChoice(postId);
  const [share, sharing] = useSharePostMutation();
  const [reviewing, setReviewing] = useState(false);
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const cramped = useCramped();
  const { circle, audience, changes } = choice;
  const unchanged = changes.length === 0;
  const close = () => leave(navigation);
  const review = () => setReviewing(true);
  const endReview = () => setReviewing(false);
  useBackStep(reviewing, endReview);

  async function confirm() {
    const { error } = await share({ postId, recipients: changes });
    if (!error) close();
  }

  function renderObstacle() {
    if (!choice.ready) return <Spinner />;
    if (!choice.known) return <UnknownAudience />;
    if (circle.friends.length > 0) return null;
    const addFriend = () => navigation.popTo('Tabs', { screen: 'Friends', params: { tab: 'add' } });
    return (
      <EmptyState
        icon={UserGroup}
        title="No friends here yet"
        body="A post can be shared only with friends. This one stays with you until then."
        action={{ label: 'Add a friend', onPress: addFriend }}
      />
    );
  }

  function renderFooter() {
    // With no room for the sentence beside the list, it becomes a step of its own before Confirm.
    if (!reviewing && (typing || cramped)) {
      return <Button small label="Review" disabled={unchanged} onPress={review} />;
    }
    return (
      <>
        {!reviewing && <AudienceSentence audience={audience} onPress={review} />}
        <Button
          label={confirmLabel(changes, circle.current)}
          disabled={unchanged}
          loading={sharing.isLoading}
          onPress={confirm}
        />
      </>
    );
  }

  const obstacle = renderObstacle();
  const people = reviewing ? (
    <AudienceReview choice={choice} onBack={endReview} />
  ) : (
    <AudiencePicker choice={choice} />
  );

  return (
    <SheetPanel
      title="Who sees this?"
      scroll={choice.ready && Boolean(obstacle)}
      onClose={close}
      footer={!obstacle && renderFooter()}
    >
      {obstacle ?? people}
    </SheetPanel>
  );
}
