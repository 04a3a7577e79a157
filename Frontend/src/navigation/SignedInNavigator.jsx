import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { containerProps, useStackOptions } from './appearance.js';
import { navigationRef } from './navigationRef.js';
import { companions, routes } from './routes/index.js';
import { screenLayout } from './ScreenBoundary.jsx';
import { MainTabs } from './MainTabs.jsx';

const Stack = createNativeStackNavigator();

export function SignedInNavigator() {
  const [ready, setReady] = useState(false);
  const stackOptions = useStackOptions();
  return (
    <NavigationContainer ref={navigationRef} onReady={() => setReady(true)} {...containerProps}>
      <Stack.Navigator screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={MainTabs} options={stackOptions()} />
        {routes.map((route) => (
          <Stack.Screen key={route.name} {...route} options={stackOptions(route.options)} />
        ))}
      </Stack.Navigator>
      {ready && companions.map(({ name, Companion }) => <Companion key={name} />)}
    </NavigationContainer>
  );
}
