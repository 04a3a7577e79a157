import UserGroup from 'lucide-react-native/icons/user-group';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { PersonRow } from '../../components/common/PersonRow.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { FriendList } from '../../components/friends/FriendList.jsx';
import { usePeopleQuery } from '../../store/slices/people.js';

export function NewChatScreen({ navigation }) {
  const query = usePeopleQuery();
  const addFriend = () => navigation.popTo('Tabs', { screen: 'Friends', params: { tab: 'add' } });

  const renderItem = ({ item: { user } }) => (
    <PersonRow user={user} onPress={() => navigation.replace('Chat', { userId: user.id })} />
  );

  return (
    <Screen header={<Header back title="New chat" />}>
      <QueryState query={query}>
        {({ friends }) => (
          <FriendList
            friends={friends}
            title="Choose a friend"
            header={<OfflineBanner />}
            renderItem={renderItem}
            empty={
              <EmptyState
                icon={UserGroup}
                title="Chats are between friends"
                body="Once someone accepts your request, you can write to them here."
                action={{ label: 'Add a friend', onPress: addFriend }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
