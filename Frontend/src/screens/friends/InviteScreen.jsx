import Link from 'lucide-react-native/icons/link';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText.jsx';
import { Button } from '../../components/common/Button.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Spinner } from '../../components/common/Spinner.jsx';
import { ProfileHeading } from '../../components/profile/ProfileHeading.jsx';
import { useRelation } from '../../hooks/useRelation.js';
import { useForgetInviteMutation, useInviteOwnerQuery } from '../../store/slices/invites.js';
import { useRequestFriendMutation } from '../../store/slices/people.js';
import { selectMe, selectOnline } from '../../store/slices/session.js';
import { space } from '../../utils/theme.js';

const DEAD_LINK = {
  icon: Link2Off,
  title: 'This link no longer works',
  body: 'It may have been reset. Ask for a new one, or add them by username.',
};

const UNCHECKED_LINK = {
  icon: Link,
  title: 'Send a friend request?',
  body: 'Alcove can’t be reached to see whose link this is. Your request will go to its owner once you’re back online.',
  action: 'Send request',
};

function offerFor({ friend, incoming, outgoing, block }, isOwn) {
  if (isOwn) return { body: 'This is your own invite link. Send it to someone you want to add.' };
  if (friend) return { body: 'You are already friends.' };
  if (incoming) return { body: 'They have already asked to be your friend.', action: 'Accept' };
  if (outgoing) return { body: 'You already sent a request. It is waiting for their answer.' };
  if (block)
    return { body: 'You blocked this person. To add them, first unblock them in Settings.' };
  return {
    body: 'This is their invite link. Send a request, and you become friends once they accept.',
    action: 'Send request',
  };
}

/** Where an invite link leads. Nothing is sent until the member says so. */
export function InviteScreen({ navigation, route }) {
  const { token } = route.params;
  const { currentData: owner, error, isFetching, refetch } = useInviteOwnerQuery(token);
  const online = useSelector(selectOnline);
  const relation = useRelation(owner?.id);
  const me = useSelector(selectMe);
  const [request, { isLoading }] = useRequestFriendMutation();
  const [forget] = useForgetInviteMutation();

  useEffect(() => {
    if (online) refetch();
  }, [online, refetch]);

  // The link is kept until this screen is left by choice, so that it comes back after a restart.
  useEffect(
    () => navigation.addListener('beforeRemove', () => forget(token)),
    [navigation, forget, token],
  );

  async function send() {
    const { data: list } = await request({
      userId: owner?.id,
      username: owner?.username,
      inviteToken: token,
    });
    const tab = list === 'friends' ? 'friends' : 'requests';
    if (list) navigation.popTo('Tabs', { screen: 'Friends', params: { tab } });
  }

  const header = <Header back title="Invite" />;
  if (isFetching || !relation.known) {
    return (
      <Screen header={header}>
        <Spinner />
      </Screen>
    );
  }

  const withoutOwner = error?.kind === 'refused' ? DEAD_LINK : UNCHECKED_LINK;
  const { action, ...words } = owner ? offerFor(relation, owner.id === me?.id) : withoutOwner;

  return (
    <Screen
      scroll
      header={header}
      contentStyle={styles.centred}
      footer={
        <>
          {action ? <Button label={action} loading={isLoading} onPress={send} /> : null}
          <Button
            label={action ? 'Not now' : 'Done'}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      {owner ? (
        <>
          <ProfileHeading user={(relation.friend ?? relation.incoming)?.user ?? owner} />
          <AppText tone="quiet" align="center" style={styles.words}>
            {words.body}
          </AppText>
        </>
      ) : (
        <EmptyState {...words} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  words: { paddingHorizontal: space.lg },
});
