import pLimit from 'p-limit';

/**
 * Returns the function that turns an avatar's address into a local file's. Avatars need the token,
 * must show offline and must go at sign-out, so they are kept in the account's own cache.
 */
export function createAvatars(account) {
  const { files, crypto } = account.devices;
  const inTurn = pLimit(4);
  const known = new Map();

  async function download(avatarUrl, path) {
    const body = await account.api.get(account.apiUrl + avatarUrl, { responseType: 'arraybuffer' });
    const arriving = `${account.folders.scratch}/${crypto.uuid()}`;
    await files.write(arriving, new Uint8Array(body));
    await files.move(arriving, path);
  }

  async function locate(avatarUrl) {
    const path = `${account.folders.cache}/avatars/${avatarUrl.replace(/[^\w-]/g, '_')}.jpg`;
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

  return (avatarUrl) => {
    if (!avatarUrl) return null;
    if (!known.has(avatarUrl)) known.set(avatarUrl, locate(avatarUrl));
    return known.get(avatarUrl);
  };
}
