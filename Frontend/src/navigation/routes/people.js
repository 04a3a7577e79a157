import { GroupEditScreen } from '../../screens/friends/GroupEditScreen.jsx';
import { GroupsScreen } from '../../screens/friends/GroupsScreen.jsx';
import { InviteScreen } from '../../screens/friends/InviteScreen.jsx';
import { ProfileScreen } from '../../screens/profile/ProfileScreen.jsx';

export { InviteWatcher as Companion } from '../../components/friends/InviteWatcher.jsx';

export default [
  { name: 'Profile', component: ProfileScreen },
  { name: 'Groups', component: GroupsScreen },
  { name: 'GroupEdit', component: GroupEditScreen },
  { name: 'Invite', component: InviteScreen },
];
