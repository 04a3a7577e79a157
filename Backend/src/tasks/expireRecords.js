import * as accounts from '../repositories/accounts.js';
import * as codes from '../repositories/codes.js';
import * as friendships from '../repositories/friendships.js';
import * as idempotency from '../repositories/idempotency.js';
import * as notifications from '../repositories/notifications.js';

export default {
  everyMs: 60 * 60 * 1000,

  async run({ db, services }) {
    await services.auth.endIdleTokens();
    for (const records of [accounts, codes, friendships, idempotency, notifications]) {
      await records.removeExpired(db);
    }
  },
};
