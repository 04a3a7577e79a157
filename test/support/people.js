import { eventually } from '../../Backend/test/support/index.js';

const mark = (name, pending) => (pending ? `${name} (pending)` : name);
const usernames = (entries) =>
  entries.map(({ user, pending }) => mark(user?.username ?? 'invite', pending));

/** A Node phone's lists of people as usernames. Empty lists are left out. */
export async function circleOf({ account: { people } }) {
  const { friends, incoming, outgoing } = await people.list();
  const [blocked, muted] = [await people.blocked(), await people.muted()];
  const lists = Object.entries({ friends, incoming, outgoing, blocked, muted });
  return Object.fromEntries(
    lists.filter(([, list]) => list.length).map(([name, list]) => [name, usernames(list)]),
  );
}

/** Sends a request from outside any phone, and resolves to its id. */
export const ask = async (from, to) =>
  (await from.api.ok.post('/friendships', { userId: to.id })).id;

export async function reconnect(phone) {
  await phone.setOnline(true);
  await eventually(async () => !(await phone.account.db.get('SELECT 1 FROM outbox')));
  await phone.sync();
}
