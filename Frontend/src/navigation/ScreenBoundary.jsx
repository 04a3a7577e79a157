import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { CrashNotice } from '../components/common/CrashNotice.jsx';

/** Keeps a crash inside its screen, and a covered screen away from the keyboard's focus. */
function ScreenBoundary({ navigation, children }) {
  const focused = useIsFocused();
  const fallback = (crash) => (
    <CrashNotice {...crash} onBack={navigation.canGoBack() ? () => navigation.goBack() : null} />
  );
  return (
    <View inert={!focused} style={styles.screen}>
      <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>
    </View>
  );
}

export const screenLayout = ({ navigation, children }) => (
  <ScreenBoundary navigation={navigation}>{children}</ScreenBoundary>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
