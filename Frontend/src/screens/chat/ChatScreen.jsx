import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';
import { Composer } from '../../components/chat/Composer.jsx';
import { EarlierMessages } from '../../components/chat/EarlierMessages.jsx';
import { MessageList } from '../../components/chat/MessageList.jsx';
import { useConversation } from '../../components/chat/useConversation.js';
import { EmptyState } from '../../components/common/EmptyState.jsx';
import { Header } from '../../components/common/Header.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { PersonRow } from '../../components/common/PersonRow.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { PersonMenuButton } from '../../components/profile/PersonMenuButton.jsx';
import { usePersonQuery } from '../../store/slices/people.js';
import { openPerson } from '../../utils/moves.js';
import { nameOf } from '../../utils/names.js';
import { colors, space } from '../../utils/theme.js';

/** The same after an unfriend and a block, by either person. */
const READ_ONLY = 'This chat is read-only. Only friends can message each other.';

export function ChatScreen({ navigation, route: { params } }) {
  return <Chat key={params.userId} userId={params.userId} navigation={navigation} />;
}

function Chat({ userId, navigation }) {
  const { data: user } = usePersonQuery(userId);
  const { query, showEarlier, reaching } = useConversation(userId);
  const { messages, hasEarlier, readOnly } = query.data ?? {};
  const name = nameOf(user);

  const header = (
    <Header back right={user ? <PersonMenuButton user={user} /> : null}>
      {user ? (
        <PersonRow
          user={user}
          label={`Profile of ${name}`}
          lines={1}
          growth={1.4}
          onPress={() => openPerson(navigation, 'Profile', userId)}
        />
      ) : null}
    </Header>
  );
  const footer = readOnly ? (
    <Notice aria-live="polite" tone="info" icon={Lock} text={READ_ONLY} />
  ) : (
    <Composer userId={userId} />
  );

  return (
    <Screen
      header={header}
      footer={query.data ? footer : null}
      contentStyle={styles.content}
      footerStyle={styles.footer}
    >
      <OfflineBanner style={styles.banner} />
      <QueryState query={query}>
        {messages?.length ? (
          <MessageList
            messages={messages}
            hasEarlier={hasEarlier}
            name={name}
            header={
              hasEarlier ? <EarlierMessages reaching={reaching} onPress={showEarlier} /> : null
            }
            onStartReached={showEarlier}
          />
        ) : (
          <EmptyState
            icon={MessageCircle}
            title="No messages yet"
            body={readOnly ? null : 'They won’t see when you’re typing or what you’ve read.'}
            style={styles.empty}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm, overflow: 'hidden' },
  banner: { marginHorizontal: space.md, marginVertical: space.sm },
  empty: { flexShrink: 1, paddingVertical: 0 },
  footer: { backgroundColor: colors.well },
});
