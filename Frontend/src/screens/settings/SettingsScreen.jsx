import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { Header } from '../../components/common/Header.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { WaitingChanges } from '../../components/friends/WaitingChanges.jsx';
import { AccountCard } from '../../components/settings/AccountCard.jsx';
import { Section } from '../../components/settings/Section.jsx';
import { SignOutRow } from '../../components/settings/SignOutRow.jsx';
import { useBlockedQuery, useMutedQuery } from '../../store/slices/people.js';
import { useWaitingReportsQuery } from '../../store/slices/reports.js';

const countOf = ({ data }) => (data?.length ? String(data.length) : null);

export function SettingsScreen({ navigation }) {
  const blocked = countOf(useBlockedQuery());
  const muted = countOf(useMutedQuery());
  const { data: reports } = useWaitingReportsQuery();
  const opening = (route) => ({ chevron: true, onPress: () => navigation.navigate(route) });

  return (
    <Screen scroll header={<Header back title="Settings" />}>
      <OfflineBanner />
      <WaitingChanges changes={reports} />
      <AccountCard {...opening('Account')} />
      <Section title="App">
        <ListRow icon={Bell} title="Notifications" {...opening('NotificationSettings')} />
        <ListRow
          icon={HardDrive}
          title="Storage"
          detail="Space used, export and import"
          {...opening('Storage')}
        />
      </Section>
      <Section title="Privacy and safety">
        <ListRow icon={Ban} title="Blocked people" value={blocked} {...opening('Blocked')} />
        <ListRow icon={BellOff} title="Muted people" value={muted} {...opening('Muted')} />
        <ListRow icon={Smartphone} title="Signed-in devices" {...opening('Devices')} />
        <ListRow icon={ShieldCheck} title="Your privacy" {...opening('Privacy')} />
      </Section>
      <Section title="Founders">
        <ListRow icon={Star} title="Founder offer" {...opening('FounderOffer')} />
        <ListRow icon={BrickWall} title="Founders Wall" {...opening('FoundersWall')} />
      </Section>
      <Section>
        <SignOutRow />
        <ListRow danger icon={Trash} title="Delete account" {...opening('DeleteAccount')} />
      </Section>
    </Screen>
  );
}
