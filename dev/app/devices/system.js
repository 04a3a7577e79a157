import { system } from '../../../Frontend/src/devices/system.js';
import { createOverlay } from './overlay.js';

const HINT_MS = 5000;

/** Says what a phone would have done. */
function hint(text) {
  const note = createOverlay('aside', text, {
    width: 'min(320px, 80vw)',
    padding: '12px 16px',
    color: '#EAEAF0',
    fontSize: '13px',
    pointerEvents: 'none',
  });
  document.body.append(note);
  setTimeout(() => note.remove(), HINT_MS);
}

export const createSystem = (files) => ({
  name: 'Browser',
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  copy: system.copy,

  openSettings: async () =>
    hint('A phone opens its settings here. In a browser, use the icon beside the address.'),

  async shareText(text) {
    await system.copy(text);
    hint('A phone opens its share sheet here. The text is on your clipboard.');
  },

  async shareFile(path, mime) {
    // The app may delete the file as soon as this returns, so the download gets its own copy.
    const { body } = await fetch(await files.uri(path, mime));
    const copy = await new Response(body.pipeThrough(new TransformStream())).blob();
    const link = document.createElement('a');
    link.href = URL.createObjectURL(copy.slice(0, copy.size, mime));
    link.download = path.split('/').at(-1);
    link.click();
    URL.revokeObjectURL(link.href);
  },

  confirmOwner: async (prompt) =>
    window.confirm(`${prompt}\n\nA phone asks for its passcode here.`),

  async keepAwake() {
    // Refused in a hidden tab, where there is no screen to keep on.
    const lock = await navigator.wakeLock.request().catch(() => null);
    return () => lock?.release();
  },
});
