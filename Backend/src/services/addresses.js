import { badInput, unauthorized } from '../core/errors.js';
import * as accounts from '../repositories/accounts.js';
import * as codes from '../repositories/codes.js';
import { deadCode } from './codes.js';

const IN_USE = {
  subject: 'This address already has an Alcove account',
  text: 'Someone asked to move an Alcove account to this address, which already has one. Nothing was changed.',
};

const MOVED_AWAY = {
  subject: 'Your Alcove address was changed',
  text: 'Your Alcove account now signs in with another address. If you did not do this, open Settings on a phone that is still signed in, sign the other devices out, and change it back.',
};

/** The email address or phone number that a member signs in with. */
export default function createAddresses({ db, log, services }) {
  async function current(memberId) {
    const stored = await accounts.findAddress(db, memberId);
    if (!stored) throw unauthorized();
    return { hash: stored.hash, address: services.codes.unwrapAddress(stored) };
  }

  return {
    get: async (memberId) => (await current(memberId)).address,

    /** Only someone who can read the message learns whether the address is in use. */
    async sendCode(memberId, address) {
      const hash = services.codes.hashAddress(address);
      if (hash === (await current(memberId)).hash) {
        throw badInput('You already sign in with that.', 'same_address');
      }
      const isInUse = await accounts.isAddressOfMember(db, hash);
      await services.codes.send(address, { instead: isInUse ? IN_USE : undefined });
    },

    async change(memberId, { code, ...address }) {
      const old = await current(memberId);
      // The same call sent again, after its reply was lost, succeeds.
      if (old.hash === services.codes.hashAddress(address)) return address;

      const proven = await services.codes.redeem(address, code);
      await db.transaction(async (tx) => {
        if (!(await accounts.moveToAddress(tx, memberId, proven))) throw deadCode();
        await codes.remove(tx, old.hash);
      });
      // Often the old address is dead, which is why it was changed.
      services.codes
        .deliver(old.address, MOVED_AWAY)
        .catch((err) => log.warn({ err }, 'old address was not told of a change'));
      return address;
    },
  };
}
