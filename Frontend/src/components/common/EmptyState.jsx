import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Disc } from './Disc.jsx';

/** Says why nothing is here. icon, title, body. action: a Button's props. children go beneath. */
export function EmptyState({ icon, title, body, action, style, children }) {
  return (
    <View style={[styles.whole, style]}>
      {icon ? <Disc icon={icon} size={64} /> : null}
      <View style={styles.words}>
        <AppText sentence role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        {body ? (
          <AppText sentence tone="quiet" align="center">
            {body}
          </AppText>
        ) : null}
      </View>
      {action ? <Button style={styles.action} {...action} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
  words: { gap: space.sm, width: '100%', maxWidth: 340 },
  action: { marginTop: space.sm, paddingHorizontal: space.lg },
});
