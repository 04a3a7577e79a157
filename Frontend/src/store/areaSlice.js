import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { coalesce } from '../services/coalesce.js';
import { asAppError, cancelledError } from '../services/errors.js';
import { toastShown } from './slices/toasts.js';

/** Holds what is on screen. The phone's database, behind the services, is the source of truth. */
export const screenData = createApi({
  reducerPath: 'screenData',
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

const SILENT_KINDS = ['cancelled', 'unauthorized'];

function calling(service, { toast }) {
  return async (arg, { extra: parts, dispatch }) => {
    const { account } = parts.session;
    try {
      return { data: (await service(account, arg, parts)) ?? null };
    } catch (thrown) {
      const outlived = account?.signal.aborted && !thrown.kind;
      const { code, message, kind, status } = outlived ? cancelledError() : asAppError(thrown);
      if (code === 'unexpected') console.error(thrown);
      if (toast && !SILENT_KINDS.includes(kind)) {
        dispatch(toastShown({ text: message, tone: 'danger' }));
      }
      return { error: { code, message, kind, status } };
    }
  };
}

function following(topics, read) {
  return async (arg, entry) => {
    const { account } = entry.extra.session;
    if (!account) return;
    const reread = coalesce(async () => {
      const [loaded] = await Promise.allSettled([entry.cacheDataLoaded]);
      if (loaded.status === 'rejected') return;
      const fresh = (await read(account, arg, entry.extra)) ?? null;
      if (account.signal.aborted) return;
      const { data } = entry.getCacheEntry();
      const next = copyWithStructuralSharing(data, fresh);
      if (next !== data) entry.updateCachedData(() => next);
    });
    const onChange = () => account.background(reread());
    for (const topic of topics) account.changes.on(topic, onChange);
    await entry.cacheEntryRemoved;
    for (const topic of topics) account.changes.off(topic, onChange);
  };
}

/**
 * Declares one area's hooks. Each takes `(account, arg, {session, billing, push})`.
 * - `live(topics, read)` reads the phone, and again whenever one of the topics changes.
 * - `remote(read)` is asked on each mount.
 * - `action(run)` shows its failure in a toast, unless `quiet` leaves that to a form.
 */
export const areaSlice = (declare) =>
  screenData.injectEndpoints({
    // Fast Refresh declares an edited area again.
    overrideExisting: true,
    endpoints: (build) =>
      declare({
        live: (topics, read) =>
          build.query({
            queryFn: calling(read, { toast: false }),
            onCacheEntryAdded: following(topics, read),
            keepUnusedDataFor: 10,
          }),
        remote: (read) => build.query({ queryFn: calling(read, { toast: false }) }),
        action: (run, { quiet = false } = {}) =>
          build.mutation({ queryFn: calling(run, { toast: !quiet }) }),
      }),
  });
