import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { CodeScreen } from '../screens/auth/CodeScreen.jsx';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen.jsx';
import { SignInScreen } from '../screens/auth/SignInScreen.jsx';
import { LocalPostsScreen } from '../screens/storage/LocalPostsScreen.jsx';
import { selectStatus } from '../store/slices/session.js';
import { containerProps, useStackOptions } from './appearance.js';
import { screenLayout } from './ScreenBoundary.jsx';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  const onboarding = useSelector(selectStatus) === 'onboarding';
  const stackOptions = useStackOptions();
  return (
    <NavigationContainer {...containerProps}>
      <Stack.Navigator screenOptions={stackOptions()} screenLayout={screenLayout}>
        {onboarding ? (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
            <Stack.Screen name="LocalPosts" component={LocalPostsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
