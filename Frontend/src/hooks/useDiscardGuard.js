import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../context/DialogsContext.js';

const QUESTION = {
  title: 'Discard your changes?',
  body: 'What you changed here has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  danger: true,
};

/** Asks before an `edited` form is left. Returns the function that leaves it without asking. */
export function useDiscardGuard(edited, wording) {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const finished = useRef(false);

  usePreventRemove(edited, async ({ data }) => {
    const mayLeave = finished.current || (await confirm({ ...QUESTION, ...wording }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function finish() {
    finished.current = true;
    navigation.goBack();
  };
}
