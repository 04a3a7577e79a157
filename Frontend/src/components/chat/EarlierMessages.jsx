import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';

/** Over the oldest message shown. Scrolling near it loads more; the button is for when that failed. */
export function EarlierMessages({ reaching: { isLoading, error }, onPress }) {
  return (
    <View style={styles.whole}>
      <Button
        small
        variant="ghost"
        label="Earlier messages"
        loading={isLoading}
        onPress={onPress}
      />
      {error ? (
        <AppText variant="small" tone="quiet" align="center">
          {error.message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
