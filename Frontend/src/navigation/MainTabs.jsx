import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { enableScreens } from 'react-native-screens';
import { ChatListScreen } from '../screens/chat/ChatListScreen.jsx';
import { FeedScreen } from '../screens/feed/FeedScreen.jsx';
import { FriendsScreen } from '../screens/friends/FriendsScreen.jsx';
import { OwnProfileScreen } from '../screens/profile/OwnProfileScreen.jsx';
import { useUnreadCountQuery } from '../store/slices/chats.js';
import { usePeopleQuery } from '../store/slices/people.js';
import { screenLayout } from './ScreenBoundary.jsx';
import { TabBar } from './TabBar.jsx';

// Takes inactive tabs off the screen on every platform; only phones do so by default.
enableScreens();

const Tabs = createBottomTabNavigator();
const tabBar = (props) => <TabBar {...props} />;

export function MainTabs() {
  const { requests } = usePeopleQuery(undefined, {
    selectFromResult: ({ data }) => ({ requests: data?.incoming.length }),
  });
  const { data: unread } = useUnreadCountQuery();
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Friends" component={FriendsScreen} options={{ tabBarBadge: requests }} />
      <Tabs.Screen name="Chats" component={ChatListScreen} options={{ tabBarBadge: unread }} />
      <Tabs.Screen name="You" component={OwnProfileScreen} />
    </Tabs.Navigator>
  );
}
