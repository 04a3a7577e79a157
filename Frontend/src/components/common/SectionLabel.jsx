import { StyleSheet } from 'react-native';
import { AppText } from './AppText.jsx';

/** The small capitals over a list or a field. It has no margins of its own. */
export function SectionLabel({ style, ...rest }) {
  return (
    <AppText role="heading" variant="label" tone="quiet" style={[styles.label, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', letterSpacing: 0.8 },
});
