import { SettingsScreen } from '../../screens/settings/SettingsScreen.jsx';

export default [{ name: 'Settings', component: SettingsScreen }];
