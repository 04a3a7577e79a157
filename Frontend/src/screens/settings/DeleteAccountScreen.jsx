import AtSign from 'lucide-react-native/icons/at-sign';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ExportRow } from '../../components/archive/ExportRow.jsx';
import { AppText } from '../../components/common/AppText.jsx';
import { Button } from '../../components/common/Button.jsx';
import { Header } from '../../components/common/Header.jsx';
import { Notice } from '../../components/common/Notice.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { useAnnouncement } from '../../components/common/useAnnouncement.js';
import { Facts } from '../../components/settings/Facts.jsx';
import { Section } from '../../components/settings/Section.jsx';
import { useDialogs } from '../../context/DialogsContext.js';
import { useToast } from '../../hooks/useToast.js';
import { selectMe, selectOnline } from '../../store/slices/session.js';
import { useDeleteAccountMutation } from '../../store/slices/settings.js';

const CONSEQUENCES = [
  {
    icon: Server,
    title: 'Everything you shared goes',
    body: 'Your posts, chats, friendships and groups leave the server and your friends’ phones.',
  },
  {
    icon: Smartphone,
    title: 'So do the posts on this phone',
    body: 'Private ones too. Any other phone of yours is signed out, and keeps its own until you erase them there.',
  },
  {
    icon: AtSign,
    title: 'Your username is retired',
    body: 'No one can take it again. A place on the Founders Wall keeps only its number.',
  },
  {
    icon: CreditCard,
    title: 'A subscription does not stop',
    body: 'If you pay as a Founder, cancel it in the App Store or Google Play.',
  },
];

export function DeleteAccountScreen() {
  const me = useSelector(selectMe);
  const online = useSelector(selectOnline);
  const { confirm } = useDialogs();
  const toast = useToast();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const problem = error && `${error.message} Nothing was removed from this phone.`;
  useAnnouncement(problem);

  async function askToDelete() {
    const agreed = await confirm({
      title: `Delete @${me.username} for good?`,
      body: 'Your account and all its posts, private ones included, are deleted now. No one can bring them back.',
      action: 'Delete for good',
      cancel: 'Keep my account',
      danger: true,
    });
    if (agreed && !(await deleteAccount()).error) toast('Your account was deleted.');
  }

  return (
    <Screen scroll header={<Header back title="Delete account" />}>
      <AppText role="heading" variant="title">
        This can’t be undone
      </AppText>
      <Section title="Keep a copy first">
        <ExportRow />
      </Section>
      <Facts facts={CONSEQUENCES} />
      {/* Not a fixed footer: on a small phone the button must come after all that it does. */}
      <View style={styles.end}>
        <OfflineBanner text="You’re offline. Deleting your account needs a connection." />
        {problem && online ? <Notice role="alert" tone="danger" text={problem} /> : null}
        <Button
          variant="danger"
          label="Delete my account"
          disabled={!online}
          loading={isLoading}
          onPress={askToDelete}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { marginTop: 'auto', gap: 12 },
});
