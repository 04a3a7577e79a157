import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../utils/theme.js';
import { AppText } from '../common/AppText.jsx';
import { Button } from '../common/Button.jsx';
import { Sheet } from '../common/Sheet.jsx';
import { QrSquares } from './QrSquares.jsx';

/** The invite link as a QR code: dark on white with a clear border, which every scanner reads. */
export function InviteCodeSheet({ url, visible, onClose }) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Your invite code"
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      <View accessible role="img" aria-label="QR code of your invite link" style={styles.code}>
        <QrSquares text={url} size={208} color={colors.ground} />
      </View>
      <AppText tone="quiet" align="center">
        A friend points their phone’s camera at this to send you a request.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    marginVertical: space.sm,
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.white,
  },
});
