import { readInviteToken } from '@alcove/common/text.js';

const KEY = 'pendingInvite';

/** Holds the invite link that opened the app, through sign-up and restarts, until it is cleared. */
export function createPendingInvite({ links, settings }, events) {
  async function receive(url) {
    const { value: token } = readInviteToken(url ?? '');
    if (!token) return;
    await settings.set(KEY, token);
    events.emit('invite', token);
  }

  return {
    async start() {
      links.subscribe(receive);
      await receive(await links.initial());
    },
    get: () => settings.get(KEY),
    clear: () => settings.remove(KEY),

    /** Calls back with the token of each link that arrives while the app is open. */
    subscribe(listener) {
      events.on('invite', listener);
      return () => events.off('invite', listener);
    },
  };
}
