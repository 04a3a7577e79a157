import EventEmitter from 'eventemitter3';
import pLimit from 'p-limit';
import { openAccount } from './account.js';
import { bearer, createApi } from './api.js';
import { createCredentials } from './credentials.js';
import { asAppError } from './errors.js';
import { createLocalAccounts } from './localAccounts.js';
import { createPendingInvite } from './pendingInvite.js';

/**
 * The one holder of sign-in state. `events` announces 'state' ({status, user, online, problem})
 * and 'notice' ({text, tone}). `account` is the open account, or null.
 */
export function createSession({ apiUrl, devices }) {
  const events = new EventEmitter();
  const onNotice = (notice) => events.emit('notice', notice);
  const publicApi = createApi({ apiUrl });
  const credentials = createCredentials({ apiUrl, devices });
  const localAccounts = createLocalAccounts({ apiUrl, devices, onNotice });
  const pendingInvite = createPendingInvite(devices, events);
  const inTurn = pLimit(1);
  let status = 'starting';
  let problem = null;
  let credential = null;
  let account = null;

  const state = () => ({
    status,
    problem,
    user: account?.me() ?? null,
    online: account?.connection.online ?? true,
  });
  const announce = () => events.emit('state', state());
  const warn = (error) => onNotice({ text: asAppError(error).message, tone: 'danger' });

  function become(next, reason = null) {
    status = next;
    problem = reason;
    announce();
  }

  /** Opens the credential's account. `user` is the profile, when the server has just sent it. */
  async function enter(user) {
    if (!credential) return become('signedOut');
    if (!credential.onboarded) return become('onboarding');
    const { accountId: id, token } = credential;
    const onUnauthorized = () => expire(token).catch(warn);
    try {
      account = await openAccount({ id, token, user, apiUrl, devices, onNotice, onUnauthorized });
    } catch (error) {
      return become('broken', asAppError(error).message);
    }
    // No profile means that the database is a new one: the token has outlived its data.
    if (!account.me()) return leave({ liveToken: token });
    await localAccounts.note(account.me()).catch(warn);
    account.changes.on('me', announce).on('online', announce);
    await account.start();
    become('ready');
  }

  async function adopt({ token, accountId, user }) {
    credential = { token, accountId, onboarded: Boolean(user) };
    await credentials.save(credential);
    await enter(user);
  }

  async function leave({ liveToken, erase = false } = {}) {
    const leaving = account;
    await leaving?.close({ forget: !erase }).catch(warn);
    if (erase) await localAccounts.erase(leaving.id).catch(warn);
    await credentials.drop(liveToken).catch(warn);
    account = credential = null;
    become('signedOut');
    credentials.endDropped().catch(warn);
  }

  const expire = (token) =>
    inTurn(async () => {
      if (credential?.token !== token) return;
      await leave();
      onNotice({ text: 'You were signed out. Your private posts are still here.', tone: 'info' });
    });

  return {
    events,
    state,
    localAccounts,
    pendingInvite,
    get account() {
      return account;
    },

    /** Picks up the stored session. It may be called again while the status is 'broken'. */
    start: () =>
      inTurn(async () => {
        if (account) return;
        if (status === 'starting') pendingInvite.start().catch(warn);
        try {
          credential = await credentials.load();
        } catch (error) {
          return become('broken', asAppError(error).message);
        }
        await enter();
        credentials.endDropped().catch(warn);
      }),

    /** Closes the account as quitting the app does, and stays signed in. */
    stop: () =>
      inTurn(async () => {
        await account?.close();
        account = null;
      }),

    signInOptions: () => publicApi.get('/about'),
    requestCode: (address) => publicApi.post('/auth/sign-in', address),

    async verify(addressAndCode) {
      const deviceName = devices.system.name;
      const reply = await publicApi.post('/auth/verify', { ...addressAndCode, deviceName });
      await inTurn(() => adopt(reply));
    },

    async createProfile(profile) {
      const { token, accountId } = credential;
      const api = createApi({ apiUrl, headers: bearer(token) });
      const user = await api.post('/users', profile).catch(async (error) => {
        if (error.kind === 'unauthorized') await expire(token);
        if (error.status !== 409) throw error;
        // The conflict may be with our own earlier try, whose reply was lost.
        return api.get('/users/me').catch(() => Promise.reject(error));
      });
      const isAwaited = () => credential?.token === token && !account;
      await inTurn(() => isAwaited() && adopt({ token, accountId, user }));
    },

    /** Without `force`, stays signed in if `unsent` names any block, unshare or delete. */
    async signOut({ force = false } = {}) {
      if (account && !force) {
        const { outbox, sharing } = account;
        await outbox.flush();
        const unsent = [
          ...(await outbox.describeProtective()),
          ...(await sharing.describeWaiting()),
        ];
        if (unsent.length) return { unsent };
      }
      await inTurn(() => leave({ liveToken: credential?.token }));
      return { unsent: [] };
    },

    /** Wipes the phone only once `deleteOnServer` resolves. The 401 that follows has to wait. */
    deleteAccount: (deleteOnServer) =>
      inTurn(async () => {
        await deleteOnServer(account);
        await leave({ erase: true });
      }),
  };
}
