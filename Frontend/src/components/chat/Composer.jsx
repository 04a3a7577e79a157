import { LIMITS } from '@alcove/common/limits.js';
import { readMessageText, textLength } from '@alcove/common/text.js';
import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useChatDraftQuery,
  useKeepChatDraftMutation,
  useSendMessageMutation,
} from '../../store/slices/chats.js';
import { sizes } from '../../utils/theme.js';
import { IconButton } from '../common/IconButton.jsx';
import { Input } from '../common/Input.jsx';

/** The message box and Send. Whatever is typed is kept as that chat's draft. */
export function Composer({ userId }) {
  const navigation = useNavigation();
  const { data: draft = '' } = useChatDraftQuery(userId);
  const [keepDraft] = useKeepChatDraftMutation();
  const [send] = useSendMessageMutation();
  const [typed, setTyped] = useState(null);
  const text = typed ?? draft;
  const { error } = readMessageText(text);
  // The field shows the count itself, and has little room beside it.
  const complaint = textLength(text) > LIMITS.messageText ? 'Too long to send.' : error;

  // The same chat can be opened again above this one, so on return the stored draft leads.
  useEffect(() => navigation.addListener('focus', () => setTyped(null)), [navigation]);

  function type(next) {
    setTyped(next);
    keepDraft({ userId, text: next });
  }

  async function submit() {
    setTyped('');
    const { error: failure } = await send({ userId, text });
    if (failure) setTyped((since) => text + (since ?? ''));
  }

  return (
    <View style={styles.row}>
      <Input
        label="Message"
        hideLabel
        placeholder="Message"
        multiline
        value={text}
        onChangeText={type}
        limit={LIMITS.messageText}
        error={text.trim() ? complaint : null}
        style={styles.field}
        inputStyle={styles.box}
      />
      <IconButton
        icon={ArrowUp}
        label="Send"
        variant="primary"
        size={sizes.target}
        disabled={Boolean(error)}
        onPress={submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  field: { flex: 1 },
  box: {
    minHeight: sizes.target,
    maxHeight: 124,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.target / 2,
    // Grows with its text in a browser, as it does by itself on a phone.
    fieldSizing: 'content',
  },
});
