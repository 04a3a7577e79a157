import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { containerProps, useStackOptions } from './appearance.js';
import { navigationRef } from './navigationRef.js';
import { companions, routes } from './routes/index.js';
import { screenLayout } from './ScreenBoundary.jsx';
import { MainTabs } from './MainTabs.jsx';

const Stack = createNativeStackNavigator();

const MODALS = routes.filter(({ options }) => options?.presentation).map(({ name }) => name);

/**
 * iOS would show a plain screen opened from a modal one as a part-height page sheet, where the
 * window's safe areas and keyboard height no longer hold. It fills the screen instead.
 */
function placement({ navigation, route }) {
  for (const beneath of navigation.getState().routes) {
    if (beneath.key === route.key) break;
    if (MODALS.includes(beneath.name)) return { presentation: 'fullScreenModal' };
  }
  return null;
}

export function SignedInNavigator() {
  const [ready, setReady] = useState(false);
  const stackOptions = useStackOptions();
  return (
    <NavigationContainer ref={navigationRef} onReady={() => setReady(true)} {...containerProps}>
      <Stack.Navigator screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={MainTabs} options={stackOptions()} />
        {routes.map((route) => (
          <Stack.Screen
            key={route.name}
            {...route}
            options={(screen) => stackOptions({ ...placement(screen), ...route.options })}
          />
        ))}
      </Stack.Navigator>
      {ready && companions.map(({ name, Companion }) => <Companion key={name} />)}
    </NavigationContainer>
  );
}
