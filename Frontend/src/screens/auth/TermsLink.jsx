import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText.jsx';
import { Tappable } from '../../components/common/Tappable.jsx';
import { useDevices } from '../../context/DevicesContext.js';
import { useToast } from '../../hooks/useToast.js';
import { useSignInOptionsQuery } from '../../store/slices/session.js';

/** Shown only where the server's operator has published terms. */
export function TermsLink() {
  const { system } = useDevices();
  const toast = useToast();
  const url = useSignInOptionsQuery().data?.termsUrl;
  if (!url) return null;
  return (
    <Tappable
      role="link"
      label="By continuing you agree to the terms of use"
      onPress={() => system.openUrl(url).catch(() => toast(`The terms are at ${url}`))}
      style={styles.link}
    >
      <AppText variant="small" tone="quiet" align="center">
        By continuing you agree to the{' '}
        <AppText variant="small" style={styles.underlined}>
          terms of use
        </AppText>
        .
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
