import { useState } from 'react';
import { useDevices } from '../context/DevicesContext.js';
import { useFinishCapturingMutation } from '../store/slices/drafts.js';

/**
 * What the Capture screen has in front: a tool ready for something new, or one item of the draft.
 * New text has its id from the start, so it becomes an item with its first letter.
 */
export function useCaptureFocus(items) {
  const { crypto } = useDevices();
  const [finishCapturing] = useFinishCapturingMutation();
  const fresh = (kind) => ({ kind, id: crypto.uuid() });
  const [{ kind, id }, setFocus] = useState(() => items[items.length - 1] ?? fresh('text'));

  // A camera that leaves the screen while it records loses the recording.
  async function show(next) {
    await finishCapturing();
    setFocus(next);
  }

  return {
    kind,
    id,
    item: items.find((item) => item.id === id),
    showItem: show,
    showTool: (tool) => show(fresh(tool)),
  };
}
