import { AccountScreen } from '../../screens/settings/AccountScreen.jsx';
import { BlockedScreen } from '../../screens/settings/BlockedScreen.jsx';
import { ChangeAddressScreen } from '../../screens/settings/ChangeAddressScreen.jsx';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen.jsx';
import { DevicesScreen } from '../../screens/settings/DevicesScreen.jsx';
import { MutedScreen } from '../../screens/settings/MutedScreen.jsx';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen.jsx';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen.jsx';
import { ReportScreen } from '../../screens/settings/ReportScreen.jsx';
import { SettingsScreen } from '../../screens/settings/SettingsScreen.jsx';

export default [
  { name: 'Settings', component: SettingsScreen },
  { name: 'Account', component: AccountScreen },
  { name: 'ChangeAddress', component: ChangeAddressScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'Blocked', component: BlockedScreen },
  { name: 'Muted', component: MutedScreen },
  { name: 'Devices', component: DevicesScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'Report', component: ReportScreen },
];
