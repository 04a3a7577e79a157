/** What a person does on the screens, for phones that have none. */
import { setMaxListeners } from 'node:events';
import { HINT_TOPICS } from '@alcove/common/names.js';

// Every call in flight listens to its account's abort signal, and Node 20 takes eleven for a leak.
setMaxListeners(100);

/** Resolves once an account that has just been opened has its socket. */
export async function firstConnection({ sync, connection }) {
  if (sync.begun && connection.online) return;
  await new Promise((resolve) => connection.on('connect', resolve));
}

/** Signs in with a mailed code, and makes the profile if the account has none. */
export async function signInByMail(session, mailbox, { email, username, displayName }) {
  await session.requestCode({ email });
  await session.verify({ email, code: mailbox.codeFor(email) });
  if (!session.account) await session.createProfile({ username, displayName });
  await firstConnection(session.account);
}

/** Sends what is queued, then fetches everything again. */
export async function syncAll({ outbox, sync }) {
  await outbox.flush();
  await Promise.all(HINT_TOPICS.map((topic) => sync.run(topic)));
}
