import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toaster } from './src/components/common/Toaster.jsx';
import { DevicesContext } from './src/context/DevicesContext.js';
import { RootNavigator } from './src/navigation/RootNavigator.jsx';
import { createSession } from './src/services/session.js';
import { createStore } from './src/store/index.js';
import { colors } from './src/utils/theme.js';

SplashScreen.preventAutoHideAsync();

// Android mounts the app anew when it recreates the activity, while the JavaScript lives on.
// A second session on the same devices would open the database and send the outbox twice.
const stores = new WeakMap();

function storeFor({ apiUrl, devices, billing, push }) {
  if (!stores.has(devices)) {
    const session = createSession({ apiUrl, devices });
    stores.set(devices, createStore({ session, billing, push }));
  }
  return stores.get(devices);
}

/** Takes `{apiUrl, devices, billing, push}` from an entry point. */
export default function App(parts) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={storeFor(parts)}>
            <DevicesContext value={parts.devices}>
              <StatusBar style="light" />
              <RootNavigator />
              <Toaster />
            </DevicesContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.ground },
});
