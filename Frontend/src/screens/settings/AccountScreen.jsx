import { LIMITS } from '@alcove/common/limits.js';
import { readDisplayName } from '@alcove/common/text.js';
import AtSign from 'lucide-react-native/icons/at-sign';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { AvatarPicker } from '../../components/common/AvatarPicker.jsx';
import { Button } from '../../components/common/Button.jsx';
import { Header } from '../../components/common/Header.jsx';
import { Input } from '../../components/common/Input.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Pending } from '../../components/common/Pending.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Section } from '../../components/settings/Section.jsx';
import { useOwnProfile } from '../../components/settings/useOwnProfile.js';
import { useSetting } from '../../components/settings/useSetting.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useEditProfileMutation } from '../../store/slices/settings.js';

export function AccountScreen({ navigation }) {
  const { user, avatar: unsentAvatar, pending } = useOwnProfile();
  const { data: address } = useSetting('address');
  const [edit, { isLoading, isSuccess }] = useEditProfileMutation();
  // Only what was touched is held, so that a change made on another phone is not saved over.
  const [typed, setTyped] = useState();
  const [avatar, setAvatar] = useState();
  const [nameError, setNameError] = useState();

  const name = typed ?? user.displayName ?? '';
  const renamed = typed !== undefined && typed.trim() !== user.displayName;
  const edited = renamed || avatar !== undefined;
  const finish = useDiscardGuard(edited);

  function rename(text) {
    setTyped(text);
    setNameError(undefined);
  }

  async function save() {
    const { error } = readDisplayName(name);
    setNameError(error);
    if (error) return;
    if (!(await edit({ displayName: renamed ? name : undefined, avatar })).error) finish();
  }

  return (
    <Screen
      scroll
      header={<Header back title="Account" />}
      footer={
        <Button
          label="Save changes"
          disabled={!edited}
          loading={isLoading || isSuccess}
          onPress={save}
        />
      }
    >
      <OfflineBanner text="You’re offline. A new name or photo is sent when you’re back." />
      <AvatarPicker
        user={user}
        value={avatar === undefined ? unsentAvatar : avatar}
        onChange={setAvatar}
      />
      <Pending pending={pending}>
        <Input
          label="Display name"
          icon={UserRound}
          value={name}
          error={nameError}
          limit={LIMITS.displayName}
          autoCapitalize="words"
          autoComplete="name"
          enterKeyHint="done"
          onChangeText={rename}
        />
      </Pending>
      <Section title="Username">
        <ListRow
          icon={AtSign}
          title={user.username}
          detail="People find you by it. It can’t be changed."
        />
      </Section>
      <Section title="You sign in with">
        <ListRow
          chevron
          icon={address?.phone ? Phone : Mail}
          title={address?.email ?? address?.phone ?? 'Your address'}
          detail="No other member ever sees it."
          onPress={() => navigation.navigate('ChangeAddress')}
        />
      </Section>
    </Screen>
  );
}
