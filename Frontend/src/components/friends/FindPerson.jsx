import { readInviteToken, readUsername } from '@alcove/common/text.js';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useLookUpPersonMutation, useRequestFriendMutation } from '../../store/slices/people.js';
import { selectMe, selectOnline } from '../../store/slices/session.js';
import { space } from '../../utils/theme.js';
import { Button } from '../common/Button.jsx';
import { Card } from '../common/Card.jsx';
import { Input } from '../common/Input.jsx';
import { PersonRow } from '../common/PersonRow.jsx';
import { NextStep } from './NextStep.jsx';

const LINK_LIKE = /:\/\/|\/invite\b/i;

/** A username, or the token of an invite link anywhere in the text. */
function readEntry(typed, me) {
  const { value: token } = readInviteToken(typed);
  if (token) return { token };
  if (LINK_LIKE.test(typed)) return { error: 'That is not a whole Alcove invite link.' };
  if (!typed.trim()) return { error: 'Enter a username, or paste an invite link.' };
  const { value: username, error } = readUsername(typed);
  return username === me.username ? { error: 'That is your own username.' } : { username, error };
}

/** Finds one person by exact username, or follows an invite link. It never suggests anyone. */
export function FindPerson() {
  const navigation = useNavigation();
  const me = useSelector(selectMe);
  const online = useSelector(selectOnline);
  const [lookUp, lookup] = useLookUpPersonMutation();
  const [request] = useRequestFriendMutation();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(null);
  const isLink = Boolean(readInviteToken(typed).value);

  function change(text) {
    setTyped(text);
    setProblem(null);
    if (!lookup.isUninitialized) lookup.reset();
  }

  async function submit() {
    const { token, username, error = null } = readEntry(typed, me);
    setProblem(error);
    if (error) return;
    if (token) {
      change('');
      navigation.navigate('Invite', { token });
    } else if (online) {
      if ((await lookUp(username)).data) Keyboard.dismiss();
    } else {
      const { data: list } = await request({ username });
      if (list) navigation.setParams({ tab: list === 'friends' ? 'friends' : 'requests' });
    }
  }

  return (
    <>
      <Input
        label="Username or invite link"
        placeholder="@username"
        hint="Their exact username, or a link they sent you."
        icon={Search}
        value={typed}
        error={problem ?? lookup.error?.message}
        onChangeText={change}
        onSubmitEditing={submit}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.field}
      />
      {lookup.data ? (
        <Card style={styles.found}>
          <PersonRow user={lookup.data} />
          <NextStep user={lookup.data} />
        </Card>
      ) : (
        <Button
          label={(isLink && 'Open invite') || (online ? 'Find' : 'Send request when online')}
          loading={lookup.isLoading}
          onPress={submit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: space.sm },
  found: { gap: space.xs, paddingTop: 10 },
});
