import { ChatScreen } from '../../screens/chat/ChatScreen.jsx';
import { NewChatScreen } from '../../screens/chat/NewChatScreen.jsx';

export { NotificationWatcher as Companion } from '../../components/chat/NotificationWatcher.jsx';

export default [
  { name: 'Chat', component: ChatScreen },
  { name: 'NewChat', component: NewChatScreen },
];
