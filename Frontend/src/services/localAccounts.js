import { eraseAccountData, openAccount } from './account.js';

const KEY = 'accounts';

/** The accounts that have data on this phone, whether or not they can still sign in. */
export function createLocalAccounts({ apiUrl, devices, onNotice }) {
  const list = async () => JSON.parse((await devices.settings.get(KEY)) ?? '[]');

  async function replace(id, entries) {
    const others = (await list()).filter((entry) => entry.id !== id);
    await devices.settings.set(KEY, JSON.stringify([...entries, ...others]));
  }

  return {
    /** Resolves to `[{id, username}]`, the most recently used first. */
    list,
    note: ({ id, username }) => replace(id, [{ id, username }]),

    /** Opens a signed-out account for `work`, with no token and no network. */
    async visit(id, work) {
      const account = await openAccount({ id, apiUrl, devices, onNotice, onUnauthorized() {} });
      try {
        return await work(account);
      } finally {
        await account.close();
      }
    },

    async erase(id) {
      await eraseAccountData(devices, id);
      await replace(id, []);
    },
  };
}
