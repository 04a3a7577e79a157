import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';
import { CrashNotice } from '../components/common/CrashNotice.jsx';
import { DialogsProvider } from '../components/common/DialogsProvider.jsx';
import { CannotStartScreen } from '../screens/auth/CannotStartScreen.jsx';
import { selectMe, selectStatus } from '../store/slices/session.js';
import { fontFiles } from '../utils/fontFiles.js';
import { SignedInNavigator } from './SignedInNavigator.jsx';
import { SignedOutNavigator } from './SignedOutNavigator.jsx';

const BY_STATUS = {
  signedOut: SignedOutNavigator,
  onboarding: SignedOutNavigator,
  ready: SignedInNavigator,
  broken: CannotStartScreen,
};

export function RootNavigator() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const status = useSelector(selectStatus);
  const accountId = useSelector((state) => (status === 'ready' ? selectMe(state).id : null));
  // Should the fonts fail to load, the system's own are better than a splash that never ends.
  const started = (fontsLoaded || Boolean(fontError)) && status !== 'starting';

  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);

  if (!started) return null;
  const Navigator = BY_STATUS[status];
  // The key ends every screen and open dialog together with the account they belong to.
  return (
    <ErrorBoundary key={accountId} FallbackComponent={CrashNotice}>
      <DialogsProvider>
        <Navigator />
      </DialogsProvider>
    </ErrorBoundary>
  );
}
