import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useNarrow } from '../../hooks/useCramped.js';
import { nameOf } from '../../utils/names.js';
import { space } from '../../utils/theme.js';
import { shortAgo } from '../../utils/time.js';
import { Card } from '../common/Card.jsx';
import { CountBadge } from '../common/CountBadge.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { UNSENT_LABELS } from './words.js';

/** What most needs the member: a refusal, then something unread, then their draft. */
function previewOf({ last, unread, draft }) {
  if (last?.state === 'refused') return [`${UNSENT_LABELS.refused}: ${last.text}`, 'danger'];
  if (draft && !unread) return [`Draft: ${draft}`, 'accent'];
  if (last.mine) return [`You: ${last.text}`, 'quiet'];
  return [last.text, unread ? 'text' : 'quiet'];
}

export const ChatRow = memo(function ChatRow({ chat, now }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const narrow = useNarrow();
  const { user, last, at, unread } = chat;
  const [words, tone] = previewOf(chat);
  const preview = words.replace(/\s+/g, ' ');
  const when = last?.state === 'sending' ? UNSENT_LABELS.sending : shortAgo(at, now);

  return (
    <Card
      label={`Chat with ${nameOf(user)}${unread ? `, ${unread} unread` : ''}`}
      accessibilityHint={`${when}, ${preview}`}
      onPress={() => navigation.navigate('Chat', { userId: user.id })}
      style={styles.card}
    >
      <PersonRow
        user={user}
        detail={narrow ? `${when} · ${preview}` : preview}
        detailTone={tone}
        lines={Math.round(fontScale)}
        value={narrow ? null : when}
        growth={narrow ? 1.6 : undefined}
        right={<CountBadge count={unread} style={styles.count} />}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: space.sm, paddingVertical: 9 },
  count: { marginLeft: space.sm },
});
