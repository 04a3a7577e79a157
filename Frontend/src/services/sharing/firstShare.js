import { mediaKeysOf, sealManifest } from '../media/manifest.js';
import { detachFromServer, itemsOf, toRecord, updatePost } from '../posts/rows.js';

/** A post with no file has nothing to wait for, so it travels with its audience, in one call. */
export const hasFiles = (row) => itemsOf(row).some((item) => item.file);

/** Gives a post a new server id, key and file names, so that nothing links it to an earlier share. */
export async function renewIdentity(tx, crypto, row) {
  const items = itemsOf(row).map((item) => ({
    ...item,
    mediaKey: item.file && crypto.uuid(),
    previewKey: item.previewFile && crypto.uuid(),
  }));
  await updatePost(tx, row.id, {
    server_id: crypto.uuid(),
    key: await crypto.newKey(),
    audience_known: 1,
    items: JSON.stringify(items),
  });
}

/** The post as the server takes it. */
export async function sealPost(crypto, row) {
  const { serverId, key, items, createdAt } = toRecord(row);
  return {
    id: serverId,
    createdAt,
    key,
    manifest: await sealManifest(crypto, { postId: serverId, key }, items),
    items: mediaKeysOf(items).map((mediaKey) => ({ mediaKey })),
  };
}

export async function failFirstShare(account, tx, row, error) {
  if (error.code !== 'post_deleted') {
    return updatePost(tx, row.id, { state: 'failed', error: error.message, lane_turn: null });
  }
  const why = 'it was taken off the server while it was being sent';
  account.notice(`A post was not shared, because ${why}. It is private again.`, 'caution');
  return detachFromServer(tx, row);
}
