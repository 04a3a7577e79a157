import * as backend from '../../Backend/test/support/index.js';
import { openPhone } from './phone.js';

/**
 * The real server on a scratch database with a real mailbox, and the people who use it.
 * `options` and all other fields are those of the server tests' `startServer`.
 */
export async function startWorld(options) {
  const server = await backend.startServer(options);
  const namesakes = new Map();
  const phones = [];

  /** Someone with no account yet. The first Maya is @maya, the next @maya2. */
  function person(displayName) {
    const stem = /[a-z]{3,12}/.exec(displayName.toLowerCase())?.[0] ?? 'member';
    const count = (namesakes.get(stem) ?? 0) + 1;
    namesakes.set(stem, count);
    const username = count === 1 ? stem : stem + count;
    return { displayName, username, email: `${username}@example.com` };
  }

  /** A new member who has no phone, only `api`. */
  async function member(name) {
    const { email, ...profile } = person(name);
    const api = await backend.signIn(server, email);
    const user = await api.ok.post('/users', profile);
    return { ...profile, email, id: user.id, user, api };
  }

  /** `who` is a name for a new member, a member for their second phone, or null to stay signed out. */
  async function phone(who, phoneOptions) {
    const opened = await openPhone(server, phoneOptions);
    phones.push(opened);
    return who ? opened.signIn(typeof who === 'string' ? person(who) : who) : opened;
  }

  const closePhones = () => Promise.all(phones.splice(0).map((each) => each.close()));

  return {
    ...server,
    person,
    member,
    members: (...names) => Promise.all(names.map(member)),
    phone,
    phones: (...names) => Promise.all(names.map((name) => phone(name))),
    closePhones,
    close: () => closePhones().finally(server.close),
  };
}

/** Makes `one` a friend of each of `others`. Node phones among them know it once this resolves. */
export async function befriend(one, ...others) {
  const caller = ({ id, api }) => ({ id, ok: api.ok });
  for (const other of others) await backend.befriend(caller(one), caller(other));
  await Promise.all([one, ...others].map(({ account }) => account?.sync.run('people')));
}
