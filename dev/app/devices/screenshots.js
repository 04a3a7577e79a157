import { createOverlay } from './overlay.js';

/** A browser cannot notice a screenshot, so a button pretends to take one. */
export function createScreenshots() {
  const listeners = new Set();
  const blocks = new Set();

  const button = createOverlay('button', 'Simulate screenshot', {
    padding: '0 8px',
    color: '#9A9AA3',
    fontSize: '10px',
    lineHeight: '14px',
    cursor: 'pointer',
  });
  button.onclick = () => [...listeners].forEach((listener) => listener());

  function update() {
    button.disabled = blocks.size > 0;
    if (listeners.size === 0) button.remove();
    else if (!button.isConnected) document.body.append(button);
  }

  return {
    canDetect: true,
    subscribe(listener) {
      listeners.add(listener);
      update();
      return () => {
        listeners.delete(listener);
        update();
      };
    },
    async block(key) {
      blocks.add(key);
      update();
    },
    async unblock(key) {
      blocks.delete(key);
      update();
    },
  };
}
