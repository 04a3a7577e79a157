import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

/** What an error boundary shows in place of a screen. onBack: if there is somewhere to go back to. */
export function CrashNotice({ resetErrorBoundary, onBack }) {
  return (
    <Screen scroll>
      <EmptyState
        icon={CircleAlert}
        title="This screen ran into a problem"
        body="Your posts and your draft are still on this phone."
        action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
      >
        {onBack ? <Button variant="ghost" label="Go back" onPress={onBack} /> : null}
      </EmptyState>
    </Screen>
  );
}
