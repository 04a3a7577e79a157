import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { ListRow } from './ListRow.jsx';
import { Sheet } from './Sheet.jsx';

/**
 * The sheet behind `useDialogs()`. Once it has gone, onAnswer gets the first choice made:
 * one of `actions`, true for `action`, or null.
 */
export function Dialog({ title, body, actions, action, cancel = 'Cancel', danger, onAnswer }) {
  const [made, setMade] = useState(null);
  const choose = (choice) => setMade((earlier) => earlier ?? { choice });

  return (
    <Sheet
      visible={!made}
      title={title}
      onClose={() => choose(null)}
      onGone={() => onAnswer(made.choice)}
      footer={
        <>
          {action ? (
            <Button
              label={action}
              variant={danger ? 'danger' : 'primary'}
              onPress={() => choose(true)}
            />
          ) : null}
          <Button label={cancel} variant="secondary" onPress={() => choose(null)} />
        </>
      }
    >
      {body ? (
        <AppText sentence tone="quiet">
          {body}
        </AppText>
      ) : null}
      {actions ? (
        <View>
          {actions.map((choice) => (
            <ListRow
              key={choice.label}
              title={choice.title ?? choice.label}
              label={choice.label}
              detail={choice.detail}
              icon={choice.icon}
              danger={choice.danger}
              onPress={() => choose(choice)}
            />
          ))}
        </View>
      ) : null}
    </Sheet>
  );
}
