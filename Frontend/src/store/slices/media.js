import { cancelledError } from '../../services/errors.js';
import { areaSlice } from '../areaSlice.js';

export const { useStorageUsageQuery, useClearCacheMutation } = areaSlice((build) => ({
  storageUsage: build.live(['storage', 'posts'], (account) => account.media.usage()),
  clearCache: build.action((account) => account.media.clearCache()),
}));

/** Resolves to a file's address. Its progress goes to the one view that waits, not to the store. */
export const openMedia =
  (postId, file, transfer) =>
  async (_dispatch, _getState, { session }) => {
    if (!session.account) throw cancelledError();
    return session.account.media.open(postId, file, transfer);
  };
