import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { coalesce } from '../services/coalesce.js';
import { asAppError, cancelledError } from '../services/errors.js';
import { rest } from '../services/pacing.js';
import { keepUnchanged } from './keepUnchanged.js';
import { toastShown } from './slices/toasts.js';

/** The tag of everything that was read from an account's database. */
export const ACCOUNT_DATA = 'accountData';

/** Holds what is on screen. The phone's database, behind the services, is the source of truth. */
export const screenData = createApi({
  reducerPath: 'screenData',
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: 0,
  tagTypes: [ACCOUNT_DATA],
  invalidationBehavior: 'immediately',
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

const LULL_MS = 300;
const MOST_LULLS = 5;

function following(topicsOf, read, { unhurried }) {
  return async (arg, entry) => {
    const { account } = entry.extra.session;
    if (!account) return;
    const topics = Array.isArray(topicsOf) ? topicsOf : topicsOf(arg);
    let heard = 0;
    let readAt = 0;

    async function lull() {
      for (let lulls = 0, before; before !== heard && lulls < MOST_LULLS; lulls += 1) {
        before = heard;
        await rest(LULL_MS, account.signal);
      }
    }

    const reread = coalesce(async () => {
      if (readAt === heard) return;
      if (unhurried) await lull();
      const [loaded] = await Promise.allSettled([entry.cacheDataLoaded]);
      if (loaded.status === 'rejected') return;
      readAt = heard;
      const fresh = (await read(account, arg, entry.extra)) ?? null;
      if (account.signal.aborted) return;
      const { data } = entry.getCacheEntry();
      const next = keepUnchanged(data, fresh);
      if (next !== data) entry.updateCachedData(() => next);
    });
    function onChange() {
      heard += 1;
      account.background(reread());
    }
    for (const topic of topics) account.changes.on(topic, onChange);
    await entry.cacheEntryRemoved;
    for (const topic of topics) account.changes.off(topic, onChange);
  };
}

/**
 * Declares one area's hooks. Each takes `(account, arg, {session, billing, push})`.
 * - `live(topics, read)` reads the phone, and again whenever one of the topics changes.
 *   `topics` may be a function of `arg`. An `unhurried` read waits for a lull in the changes.
 * - `remote(read)` is asked on each mount.
 * - `action(run)` shows its failure in a toast, unless `quiet` leaves that to a form.
 */
export const areaSlice = (declare) =>
  screenData.injectEndpoints({
    // Fast Refresh declares an edited area again.
    overrideExisting: true,
    endpoints: (build) =>
      declare({
        live: (topics, read, options = {}) =>
          build.query({
            queryFn: calling(read, { toast: false }),
            onCacheEntryAdded: following(topics, read, options),
            providesTags: [ACCOUNT_DATA],
            keepUnusedDataFor: 10,
          }),
        remote: (read) => build.query({ queryFn: calling(read, { toast: false }) }),
        action: (run, { quiet = false } = {}) =>
          build.mutation({ queryFn: calling(run, { toast: !quiet }) }),
      }),
  });

/**
 * The hook of an action that runs at each key or scroll step. It gives only the trigger, so the
 * caller is not drawn again as each run begins and ends.
 */
export const triggerOnly = (name) =>
  function useTrigger() {
    const dispatch = useDispatch();
    const { initiate } = screenData.endpoints[name];
    return [useCallback((arg) => dispatch(initiate(arg, { track: false })), [dispatch, initiate])];
  };
