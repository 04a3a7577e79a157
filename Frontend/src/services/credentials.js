import { bearer, createApi } from './api.js';
import { isPassing } from './errors.js';

const CURRENT = 'session';
const ENDED = 'endedTokens';
const INSTALLED = 'signedIn';

/** Keeps the session's token in the keychain, and sees that a dropped token ends on the server. */
export function createCredentials({ apiUrl, devices: { secrets, settings } }) {
  /** A keychain that cannot be read, as on a locked phone, counts as empty and is left alone. */
  async function read(name) {
    try {
      return JSON.parse(await secrets.get(name));
    } catch {
      return null;
    }
  }

  async function endOnServer(token) {
    try {
      await createApi({ apiUrl, headers: bearer(token) }).post('/auth/sign-out', {});
    } catch (error) {
      if (isPassing(error)) return;
    }
    const left = ((await read(ENDED)) ?? []).filter((other) => other !== token);
    await (left.length ? secrets.set(ENDED, JSON.stringify(left)) : secrets.remove(ENDED));
  }

  return {
    /** The keychain outlives the app but settings do not, so a fresh install finds no session. */
    async load() {
      const [stored, installed] = await Promise.all([read(CURRENT), settings.get(INSTALLED)]);
      if (!stored || installed) return stored;
      await this.drop(stored.token);
      return null;
    },

    async save(credential) {
      await secrets.set(CURRENT, JSON.stringify(credential));
      await settings.set(INSTALLED, 'yes');
    },

    /** Forgets the session. A `liveToken` is set aside until `endDropped` reaches the server. */
    async drop(liveToken) {
      // Either removal is enough to end the session, so a full disk must not stop the other.
      await Promise.allSettled([settings.remove(INSTALLED)]);
      if (liveToken) {
        await secrets.set(ENDED, JSON.stringify([...((await read(ENDED)) ?? []), liveToken]));
      }
      await secrets.remove(CURRENT);
    },

    async endDropped() {
      for (const token of (await read(ENDED)) ?? []) await endOnServer(token);
    },
  };
}
