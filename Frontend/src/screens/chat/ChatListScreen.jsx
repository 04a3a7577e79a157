import { useScrollToTop } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ChatRow } from '../../components/chat/ChatRow.jsx';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { List } from '../../components/common/List.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { PullToRefresh } from '../../components/common/PullToRefresh.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Spinner } from '../../components/common/Spinner.jsx';
import { useNow } from '../../hooks/useNow.js';
import { useChatListQuery, useRefreshChatsMutation } from '../../store/slices/chats.js';
import { selectOnline } from '../../store/slices/session.js';
import { space } from '../../utils/theme.js';

const userIdOf = ({ user }) => user.id;

export function ChatListScreen({ navigation }) {
  const query = useChatListQuery();
  const [refresh, { isLoading }] = useRefreshChatsMutation();
  const online = useSelector(selectOnline);
  const now = useNow();
  const list = useRef(null);
  useScrollToTop(list);

  const pickFriend = () => navigation.navigate('NewChat');
  const newChat = <IconButton icon={SquarePen} label="New chat" onPress={pickFriend} />;
  const none = (
    <EmptyState
      icon={MessageCircle}
      title="No chats yet"
      body="Messages with friends will be here."
      action={{ label: 'Message a friend', onPress: pickFriend }}
    />
  );

  return (
    <Screen header={<Header large title="Chats" right={newChat} />}>
      <QueryState query={query}>
        {({ chats, settled }) => (
          <List
            ref={list}
            data={chats}
            keyExtractor={userIdOf}
            renderItem={({ item }) => <ChatRow chat={item} now={now} />}
            ListHeaderComponent={<OfflineBanner style={styles.banner} />}
            ListEmptyComponent={settled || !online ? none : <Spinner />}
            refreshControl={<PullToRefresh refreshing={isLoading} onRefresh={() => refresh()} />}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.md, paddingTop: space.sm, paddingBottom: space.xxl },
  banner: { marginTop: space.sm },
});
