import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Scan from 'lucide-react-native/icons/scan';
import Server from 'lucide-react-native/icons/server';
import { AppText } from '../../components/common/AppText.jsx';
import { Header } from '../../components/common/Header.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Facts } from '../../components/settings/Facts.jsx';
import { OperatorLinks } from '../../components/settings/OperatorLinks.jsx';

const FACTS = [
  {
    icon: Lock,
    title: 'Private posts stay on this phone',
    body: 'The server never hears of them, and they are in no cloud backup. Deleting the app deletes them, so export any you want to keep.',
  },
  {
    icon: Server,
    title: 'What the server holds',
    body: 'Your profile, address, devices and settings; your friends, groups, blocks and mutes; what you share, save, send or report; and any Founder purchase.',
  },
  {
    icon: Eye,
    title: 'What the server can read',
    body: 'Shared posts and messages are encrypted on the way and in storage, but the server holds the keys. Whoever runs it can read them, and may open a post that is reported.',
  },
  {
    icon: Scan,
    title: 'Screenshots',
    body: 'You are told who takes a screenshot of your post. On Android 13 and older they are blocked instead. Screenshots of chats, screen recordings and a second camera go unnoticed.',
  },
  {
    icon: EyeOff,
    title: 'What Alcove leaves out',
    body: 'No ads, no tracking, no AI and no ranking. No other member sees when you are online or what you have read.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen scroll header={<Header back title="Your privacy" />}>
      <AppText role="heading" variant="title">
        Who can see what
      </AppText>
      <Facts facts={FACTS} />
      <OperatorLinks />
    </Screen>
  );
}
