import Inbox from 'lucide-react-native/icons/inbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scan from 'lucide-react-native/icons/scan';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText.jsx';
import { Header } from '../../components/common/Header.jsx';
import { OfflineBanner } from '../../components/common/OfflineBanner.jsx';
import { Pending } from '../../components/common/Pending.jsx';
import { QueryState } from '../../components/common/QueryState.jsx';
import { Screen } from '../../components/common/Screen.jsx';
import { Section } from '../../components/settings/Section.jsx';
import { SwitchRow } from '../../components/settings/SwitchRow.jsx';
import { useSetting } from '../../components/settings/useSetting.js';
import { selectOnline } from '../../store/slices/session.js';
import { useSwitchNotificationMutation } from '../../store/slices/settings.js';

const KINDS = {
  request: { icon: UserRoundPlus, title: 'Friend requests', detail: 'Someone asks to be friends' },
  accept: { icon: UserRoundCheck, title: 'Accepted requests', detail: 'Someone says yes to yours' },
  share: { icon: Inbox, title: 'Shared posts', detail: 'A friend shares with you' },
  message: { icon: MessageCircle, title: 'Messages', detail: 'A friend writes to you' },
  screenshot: { icon: Scan, title: 'Screenshots', detail: 'Someone captures your post' },
};

export function NotificationSettingsScreen() {
  const query = useSetting('toggles');
  const online = useSelector(selectOnline);
  const [switchKind] = useSwitchNotificationMutation();

  return (
    <Screen scroll header={<Header back title="Notifications" />}>
      <QueryState query={query}>
        {(toggles) => (
          <>
            <OfflineBanner text="You’re offline. Changes take effect when you’re back." />
            <Section title="Tell me about">
              {toggles.map(({ kind, on, pending }) => (
                // Online, the line would come and go in a blink and shift the rows under a thumb.
                <Pending key={kind} pending={pending && !online}>
                  <SwitchRow
                    {...KINDS[kind]}
                    on={on}
                    onChange={(next) => switchKind({ kind, on: next })}
                  />
                </Pending>
              ))}
            </Section>
            <AppText variant="small" tone="quiet">
              These five are all there is: Alcove sends no reminders. A notification never shows
              what a post or a message says. Your choices apply on all your devices.
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
