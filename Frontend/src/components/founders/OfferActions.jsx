import { StyleSheet, View } from 'react-native';
import { useRestorePurchaseMutation, useSubscribeMutation } from '../../store/slices/founders.js';
import { space } from '../../utils/theme.js';
import { Button } from '../common/Button.jsx';
import { PurchaseNotice } from './PurchaseNotice.jsx';

/** price: absent when there is nothing for this member to buy. */
export function OfferActions({ price, progress }) {
  const [subscribe, { isLoading: subscribing }] = useSubscribeMutation();
  const [restore, { isLoading: restoring }] = useRestorePurchaseMutation();
  const hasPaid = progress.unsent && !subscribing;

  return (
    <>
      {subscribing || restoring ? null : <PurchaseNotice progress={progress} />}
      <View style={styles.buttons}>
        {price && !hasPaid ? (
          <Button
            label={`Subscribe for ${price} a week`}
            loading={subscribing}
            disabled={restoring}
            onPress={() => subscribe()}
          />
        ) : null}
        <Button
          small
          variant="ghost"
          label="Restore purchase"
          loading={restoring}
          disabled={subscribing}
          onPress={() => restore()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.xs },
});
