import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useToast } from '../../hooks/useToast.js';
import { useAcceptRequestMutation, useDeclineRequestMutation } from '../../store/slices/people.js';
import { Button } from '../common/Button.jsx';

const NARROWEST = 100;

/** Accept and Decline for an incoming request. They stack when large text needs the room. */
export function AnswerButtons({ request: { id, user }, paused }) {
  const [accept] = useAcceptRequestMutation();
  const [decline] = useDeclineRequestMutation();
  const toast = useToast();
  const half = [styles.button, { flexBasis: NARROWEST * useWindowDimensions().fontScale }];

  const answer = (send, result) => async () => {
    if (!(await send(id)).error) toast(result);
  };

  return (
    <View style={styles.row}>
      <Button
        small
        label="Accept"
        aria-label={`Accept ${user.displayName}`}
        disabled={paused}
        style={half}
        onPress={answer(accept, `You accepted ${user.displayName}.`)}
      />
      <Button
        small
        label="Decline"
        aria-label={`Decline ${user.displayName}`}
        variant="secondary"
        disabled={paused}
        style={half}
        onPress={answer(decline, 'Request declined. They aren’t told.')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  // A pause is too short to be worth a flicker.
  button: { flexGrow: 1, opacity: 1 },
});
