import { useMemo, useState } from 'react';
import { DialogsContext } from '../../context/DialogsContext.js';
import { Dialog } from './Dialog.jsx';

/** Serves `useDialogs()`. Dialogs show one at a time, in the order they were asked for. */
export function DialogsProvider({ children }) {
  const [queue, setQueue] = useState([]);
  const dialogs = useMemo(() => createDialogs(setQueue), []);
  const [current] = queue;
  return (
    <DialogsContext value={dialogs}>
      {children}
      {current ? <Dialog key={current.id} {...current.question} onAnswer={current.answer} /> : null}
    </DialogsContext>
  );
}

function createDialogs(onChange) {
  const open = new Map();
  let lastId = 0;

  function ask(question) {
    // A double tap must not ask, and then act, twice.
    if (open.has(question.title)) return Promise.resolve(null);
    return new Promise((resolve) => {
      const answer = (choice) => {
        open.delete(question.title);
        onChange([...open.values()]);
        resolve(choice);
      };
      open.set(question.title, { id: ++lastId, question, answer });
      onChange([...open.values()]);
    });
  }

  return {
    confirm: async (question) => Boolean(await ask(question)),
    menu: async (question) => (await ask(question))?.onPress(),
  };
}
