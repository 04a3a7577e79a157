import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';

/** Stands where the items would be, for a post whose sealed description did not open. */
export function Unreadable({ brief = false }) {
  return (
    <View style={styles.panel}>
      <FileX size={22} color={colors.quiet} />
      <AppText variant="strong" align="center">
        Can’t open this post
      </AppText>
      {!brief && (
        <AppText variant="small" tone="quiet" align="center">
          It is damaged, or it needs a newer version of Alcove.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.well,
  },
});
