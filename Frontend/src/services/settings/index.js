import { createAddress } from './address.js';
import { createProfile } from './profile.js';
import { createSignedInDevices } from './signedInDevices.js';
import { createToggles } from './toggles.js';

/** A member with thousands of posts and friends takes longer to remove than a usual call may. */
const DELETION_TIMEOUT_MS = 120_000;

/** The member's own account: profile, address, notification toggles and signed-in devices. */
export function createSettings(account) {
  const parts = {
    address: createAddress(account),
    toggles: createToggles(account),
    devices: createSignedInDevices(account),
  };

  return {
    ...parts,
    profile: createProfile(account),

    /** A part as it will be once the outbox is sent, or null if the server has never been asked. */
    async read(name) {
      const { snapshot } = parts[name];
      return (await snapshot.isKnown()) ? snapshot.read() : null;
    },
    refresh: (name) => parts[name].snapshot.refresh(),

    /** For `session.deleteAccount`, which wipes the phone afterwards. */
    deleteOnServer: () => account.api.delete('/users/me', { timeout: DELETION_TIMEOUT_MS }),

    // The address and the devices are seldom looked at, so only their screens fetch them.
    start: parts.toggles.snapshot.start,

    async forgetReceived(tx) {
      for (const { snapshot } of Object.values(parts)) await snapshot.forget(tx);
    },
  };
}
