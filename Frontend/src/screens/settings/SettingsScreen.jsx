import BrickWall from 'lucide-react-native/icons/brick-wall';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Star from 'lucide-react-native/icons/star';
import { Header } from '../../components/common/Header.jsx';
import { ListRow } from '../../components/common/ListRow.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Section } from '../../components/settings/Section.jsx';
import { SignOutRow } from '../../components/settings/SignOutRow.jsx';

export function SettingsScreen({ navigation }) {
  const opening = (route) => ({ chevron: true, onPress: () => navigation.navigate(route) });

  return (
    <Screen scroll header={<Header back title="Settings" />}>
      <Section title="This phone">
        <ListRow icon={HardDrive} title="Storage" {...opening('Storage')} />
      </Section>
      <Section title="Founders">
        <ListRow icon={Star} title="Founder offer" {...opening('FounderOffer')} />
        <ListRow icon={BrickWall} title="Founders Wall" {...opening('FoundersWall')} />
      </Section>
      <Section>
        <SignOutRow />
      </Section>
    </Screen>
  );
}
