import { useNavigation, useScrollToTop } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserGroup from 'lucide-react-native/icons/user-group';
import { useCallback, useRef } from 'react';
import { EmptyState } from '../common/EmptyState.jsx';
import { IconButton } from '../common/IconButton.jsx';
import { Pending } from '../common/Pending.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { friendCount } from '../sharing/words.js';
import { FriendList } from './FriendList.jsx';

export function FriendsTab({ people: { friends }, header }) {
  const navigation = useNavigation();
  const list = useRef(null);
  useScrollToTop(list);

  const renderItem = useCallback(
    ({ item: { user, pending } }) => (
      <Pending pending={pending} label="Accepting…">
        <PersonRow
          user={user}
          onPress={() => navigation.navigate('Profile', { userId: user.id })}
          right={
            <IconButton
              icon={MessageCircle}
              label={`Message ${user.displayName}`}
              variant="ghost"
              onPress={() => navigation.navigate('Chat', { userId: user.id })}
            />
          }
        />
      </Pending>
    ),
    [navigation],
  );

  return (
    <FriendList
      ref={list}
      friends={friends}
      title={friendCount(friends.length)}
      header={header}
      renderItem={renderItem}
      empty={
        <EmptyState
          icon={UserGroup}
          title="No friends here yet"
          body="Add someone by their username, or send them your invite link."
          action={{ label: 'Add a friend', onPress: () => navigation.setParams({ tab: 'add' }) }}
        />
      }
    />
  );
}
