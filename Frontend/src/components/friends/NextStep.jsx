import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { usePersonActions } from '../../hooks/usePersonActions.js';
import { useRelation } from '../../hooks/useRelation.js';
import { useCancelRequestMutation, useRequestFriendMutation } from '../../store/slices/people.js';
import { openPerson } from '../../utils/moves.js';
import { Button } from '../common/Button.jsx';
import { Chip } from '../common/Chip.jsx';
import { ListRow } from '../common/ListRow.jsx';
import { AnswerButtons } from './AnswerButtons.jsx';
import { WithAction } from './WithAction.jsx';

/** The one main control for a person, by where the two stand: add, answer, cancel, message, unblock. */
export function NextStep({ user }) {
  const navigation = useNavigation();
  const { known, friend, incoming, outgoing, block } = useRelation(user.id);
  const { unblock } = usePersonActions(user);
  const [request, { isLoading }] = useRequestFriendMutation();
  const [cancel] = useCancelRequestMutation();
  const userId = user.id;

  if (!known) return null;
  if (incoming) return <AnswerButtons request={incoming} />;
  if (block) return <Button small label="Unblock" variant="secondary" onPress={unblock} />;
  if (friend) {
    const openChat = () => openPerson(navigation, 'Chat', userId);
    return <Button small label="Message" icon={MessageCircle} onPress={openChat} />;
  }
  if (outgoing) {
    return (
      <WithAction
        action={
          <Chip label="Cancel" aria-label="Cancel request" onPress={() => cancel(outgoing.id)} />
        }
      >
        <ListRow
          icon={outgoing.pending ? Clock : Check}
          title={outgoing.pending ? 'Sending…' : 'Request sent'}
        />
      </WithAction>
    );
  }
  return (
    <Button
      small
      label="Add friend"
      icon={UserRoundPlus}
      loading={isLoading}
      onPress={() => request({ userId })}
    />
  );
}
