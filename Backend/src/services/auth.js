import { hash, randomBytes } from 'node:crypto';
import { forbidden, unauthorized } from '../core/errors.js';
import * as accounts from '../repositories/accounts.js';
import * as tokens from '../repositories/tokens.js';
import * as users from '../repositories/users.js';

const hashToken = (token) => hash('sha256', token, 'base64url');
const looksLikeToken = (token) => typeof token === 'string' && /^[\w-]{43}$/.test(token);

export default function createAuth({ db, events, services }) {
  return {
    async verify({ code, deviceName, ...address }) {
      const proven = await services.codes.redeem(address, code);
      const account = await accounts.findOrCreate(db, proven.hash, proven.wrapped);
      if (account.isSuspended) throw forbidden('suspended', 'This account has been suspended.');
      const token = randomBytes(32).toString('base64url');
      await tokens.add(db, account.id, hashToken(token), deviceName);
      return {
        token,
        accountId: account.id,
        user: await users.findById(db, account.id, account.id),
      };
    },

    /** Asks the database every time, so that an ended token stops working everywhere at once. */
    async identify(token, { needsProfile = true } = {}) {
      const caller = looksLikeToken(token) && (await tokens.findLive(db, hashToken(token)));
      if (!caller) throw unauthorized();
      if (needsProfile && !caller.hasProfile) {
        throw forbidden('onboarding_required', 'Choose a username first.');
      }
      if (caller.needsTouch) await tokens.touch(db, caller.tokenId);
      return { memberId: caller.memberId, tokenId: caller.tokenId };
    },

    /** Returns whether the member had that token. */
    async endToken(tx, memberId, tokenId) {
      const ended = await tokens.remove(tx, memberId, tokenId);
      events.disconnect(tx, ended);
      return ended.length > 0;
    },

    endIdleTokens: async () => events.disconnect(db, await tokens.removeIdle(db)),

    liveTokensAmong: (tokenIds) => tokens.liveAmong(db, tokenIds),
  };
}
