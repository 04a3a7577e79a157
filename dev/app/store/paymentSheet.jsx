import EventEmitter from 'eventemitter3';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Frontend/src/components/common/AppText.jsx';
import { Button } from '../../../Frontend/src/components/common/Button.jsx';
import { Card } from '../../../Frontend/src/components/common/Card.jsx';
import { ListRow } from '../../../Frontend/src/components/common/ListRow.jsx';
import { colors, column, space } from '../../../Frontend/src/utils/theme.js';
import { OFFER } from '../../sandboxStore/billing.js';

const OTHER_ENDINGS = {
  defer: { title: 'Wait for approval', detail: 'Approved when the app next starts' },
  lapse: { title: 'Pay, then lapse', detail: 'The subscription ends at once' },
  decline: { title: 'Decline the card', detail: 'The purchase fails' },
};

/** Stands in for the store's payment sheet. `choose` shows it, and resolves to what was picked. */
export function createPaymentSheet() {
  const events = new EventEmitter();

  function PaymentSheet() {
    const [question, setQuestion] = useState(null);
    useEffect(() => {
      events.on('ask', setQuestion);
      return () => void events.off('ask', setQuestion);
    }, []);
    if (!question) return null;

    const answering = (choice) => () => {
      setQuestion(null);
      question.resolve(choice);
    };

    return (
      <View style={[StyleSheet.absoluteFill, styles.scrim]}>
        <Card role="dialog" aria-modal aria-label="Sandbox store" style={styles.panel}>
          <AppText role="heading" variant="subtitle">
            Sandbox store
          </AppText>
          <AppText tone="quiet">No money is taken.</AppText>
          {Object.entries(OTHER_ENDINGS).map(([choice, words]) => (
            <ListRow key={choice} {...words} chevron onPress={answering(choice)} />
          ))}
          <Button label={`Pay ${OFFER.price}`} onPress={answering('pay')} />
          <Button label="Cancel" variant="secondary" onPress={answering(null)} />
        </Card>
      </View>
    );
  }

  return { PaymentSheet, choose: () => new Promise((resolve) => events.emit('ask', { resolve })) };
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: space.md, backgroundColor: colors.scrim },
  panel: { ...column, gap: space.sm },
});
