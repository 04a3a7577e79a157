import { randomBytes } from 'node:crypto';
import { ApiError } from '../core/errors.js';
import * as invites from '../repositories/invites.js';
import * as users from '../repositories/users.js';

export default function createInvites({ db, settings, vault, events }) {
  const hashToken = (token) => vault.hash('invite', token);
  const labelOf = (memberId) => `invite ${memberId}`;
  const linkTo = (token) => ({ url: `${settings.publicUrl}/invite/${token}` });

  async function issue(tx, memberId) {
    const token = randomBytes(16).toString('hex');
    await invites.replace(tx, memberId, hashToken(token), vault.wrap(labelOf(memberId), token));
    return linkTo(token);
  }

  return {
    /** The link is made the first time that it is asked for. */
    get: (memberId) =>
      db.transaction(async (tx) => {
        await users.lock(tx, [memberId]);
        const wrapped = await invites.findWrapped(tx, memberId);
        return wrapped ? linkTo(vault.unwrap(labelOf(memberId), wrapped)) : issue(tx, memberId);
      }),

    reset(tx, memberId) {
      events.hint(tx, [memberId], ['people']);
      return issue(tx, memberId);
    },

    isLive: async (token) => Boolean(await invites.findOwner(db, hashToken(token))),

    async ownerOf(tx, token) {
      const owner = await invites.findOwner(tx, hashToken(token));
      if (owner) return owner;
      throw new ApiError(404, 'not_found', 'That invite link no longer works. Ask for a new one.');
    },
  };
}
