import pLimit from 'p-limit';

const fileNameOf = (avatarUrl) => `${avatarUrl.replace(/[^\w-]/g, '_')}.jpg`;

/**
 * People's pictures. They need the token, must show offline and must go at sign-out, so they are
 * kept in the account's own cache.
 */
export function createAvatars(account) {
  const { files, crypto } = account.devices;
  const inTurn = pLimit(4);
  const known = new Map();
  const folder = `${account.folders.cache}/avatars`;

  async function download(avatarUrl, path) {
    const body = await account.api.get(account.apiUrl + avatarUrl, { responseType: 'arraybuffer' });
    const arriving = `${account.folders.scratch}/${crypto.uuid()}`;
    await files.write(arriving, new Uint8Array(body));
    await files.move(arriving, path);
  }

  async function locate(avatarUrl) {
    const path = `${folder}/${fileNameOf(avatarUrl)}`;
    try {
      if ((await files.size(path)) === null) await inTurn(() => download(avatarUrl, path));
      return await files.uri(path, 'image/jpeg');
    } catch (error) {
      known.delete(avatarUrl);
      // Without its picture an avatar shows an initial, and the next connection tries again.
      if (error.kind) return null;
      throw error;
    }
  }

  return {
    /** Turns an avatar's address into a local file's. */
    uriOf(avatarUrl) {
      if (!avatarUrl) return null;
      if (!known.has(avatarUrl)) known.set(avatarUrl, locate(avatarUrl));
      return known.get(avatarUrl);
    },

    /** Removes the `gone` pictures, and any other that is neither `kept` nor shown since the start. */
    async sweep({ kept, gone }) {
      await Promise.allSettled(gone.map((avatarUrl) => known.get(avatarUrl)));
      for (const avatarUrl of gone) known.delete(avatarUrl);
      const names = await files.list(folder);
      const wanted = new Set([...kept, ...known.keys()].map(fileNameOf));
      for (const name of names) if (!wanted.has(name)) await files.remove(`${folder}/${name}`);
    },
  };
}
