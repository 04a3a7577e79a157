import { readDisplayName } from '@alcove/common/text.js';
import { AppError } from '../errors.js';

const EDIT = 'profile.edit';

export function createProfile(account) {
  const { api, outbox } = account;

  outbox.define(EDIT, {
    topics: ['profile'],
    describe: () => 'Change your profile',
    send: (changes, config) => api.patch('/users/me', changes, config),
    // Not awaited: `setMe` is a write of its own, which takes its turn after this one.
    done: (_tx, _changes, user) => void account.background(account.setMe(user)),
  });

  return {
    /** The queued `{displayName?, avatar?}`, or null. `avatar` is a base64 JPEG, or null for none. */
    async unsent() {
      const edits = await outbox.pending([EDIT]);
      return edits.length ? Object.assign({}, ...edits.map(({ payload }) => payload)) : null;
    },

    /** What is left undefined stays as it is. */
    async edit({ displayName, avatar }) {
      const { value, error } = displayName === undefined ? {} : readDisplayName(displayName);
      if (error) throw new AppError('bad_input', error);
      await outbox.enqueue(EDIT, { displayName: value, avatar });
    },
  };
}
