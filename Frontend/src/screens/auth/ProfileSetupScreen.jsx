import { LIMITS } from '@alcove/common/limits.js';
import { readDisplayName, readUsername } from '@alcove/common/text.js';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import AtSign from 'lucide-react-native/icons/at-sign';
import UserRound from 'lucide-react-native/icons/user-round';
import { useRef, useState } from 'react';
import { AvatarPicker } from '../../components/common/AvatarPicker.jsx';
import { Button } from '../../components/common/Button.jsx';
import { IconButton } from '../../components/common/IconButton.jsx';
import { Input } from '../../components/common/Input.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { useAnnouncement } from '../../components/common/useAnnouncement.js';
import { useField } from '../../hooks/useField.js';
import { useCreateProfileMutation, useSignOutMutation } from '../../store/slices/session.js';
import { AuthFrame } from './AuthFrame.jsx';
import { Introduction } from './Introduction.jsx';
import { TermsLink } from './TermsLink.jsx';

const isTaken = (error) => error?.status === 409;

export function ProfileSetupScreen() {
  const username = useField(readUsername);
  const displayName = useField(readDisplayName);
  const usernameInput = useRef(null);
  const displayNameInput = useRef(null);
  const [avatar, setAvatar] = useState(null);
  const [createProfile, { isLoading, error: failure }] = useCreateProfileMutation();
  const [signOut] = useSignOutMutation();
  const problem = isTaken(failure) ? null : failure?.message;
  useAnnouncement(problem);

  async function save() {
    const names = { username: username.check(), displayName: displayName.check() };
    // Focus scrolls a refused field into view, which on a small phone may be far from the button.
    if (!names.username) return usernameInput.current.focus();
    if (!names.displayName) return displayNameInput.current.focus();
    if (isLoading) return;
    const { error } = await createProfile({ ...names, ...(avatar && { avatar }) });
    if (!isTaken(error)) return;
    username.setError(error.message);
    usernameInput.current?.focus();
  }

  return (
    <AuthFrame
      corner={
        <IconButton
          icon={ArrowLeft}
          label="Back to sign-in"
          disabled={isLoading}
          onPress={() => signOut({ force: true })}
        />
      }
    >
      <Introduction lead="Make it " turn="yours.">
        People find you only by your exact username or your invite link.
      </Introduction>
      <AvatarPicker user={{ displayName: displayName.value }} value={avatar} onChange={setAvatar} />
      <Input
        {...username.input}
        ref={usernameInput}
        label="Username"
        icon={AtSign}
        hint={`${LIMITS.usernameMin} to ${LIMITS.usernameMax} characters: a–z, 0–9 and underscore.`}
        limit={LIMITS.usernameMax}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => displayNameInput.current.focus()}
      />
      <Input
        {...displayName.input}
        ref={displayNameInput}
        label="Display name"
        icon={UserRound}
        placeholder="What friends call you"
        limit={LIMITS.displayName}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      {problem ? <Notice role="alert" tone="danger" text={problem} /> : null}
      <Button label="Continue" loading={isLoading} onPress={save} />
      <TermsLink />
    </AuthFrame>
  );
}
