/**
 * Adds the sample content by running the app's own services, on a phone for each member. The phones
 * are kept until all is done, and each step looks before it acts, so an interrupted run carries on.
 */
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSession } from '../../Frontend/src/services/session.js';
import { createNodeDevices } from '../node/devices.js';
import { signInByMail, syncAll } from '../node/steps.js';
import { addSamplePost } from '../samples/index.js';
import { createSandboxBilling } from '../sandboxStore/billing.js';
import {
  FOUNDERS,
  FRIENDSHIPS,
  GROUPS,
  MEMBERS,
  MESSAGES,
  POSTS,
  REQUESTS,
  emailOf,
} from './content.js';

const HOUR_MS = 3_600_000;

async function ask({ people, outbox }, other) {
  const { friends, outgoing } = await people.list();
  if ([...friends, ...outgoing].some(({ user }) => user?.id === other.id)) return;
  await people.request({ userId: other.id, username: other.me().username });
  await outbox.flush();
}

async function subscribe({ me, founders, devices }) {
  if (!me().isFounder) await founders.subscribe(createSandboxBilling(devices));
  if (!me().isFounder) throw new Error('A sample purchase did not reach the server.');
}

async function addGroup(accounts, { owner, name, members }) {
  const { groups } = accounts[owner];
  if ((await groups.list()).some((group) => group.name === name)) return;
  await groups.create({ name, memberIds: members.map((member) => accounts[member].id) });
}

async function say(accounts, { from, to, words }) {
  const { chats, outbox } = accounts[from];
  const { messages } = await chats.conversation(accounts[to].id);
  if (!messages.some(({ text }) => text === words)) await chats.send(accounts[to].id, words);
  await outbox.flush();
}

async function publish(accounts, { owner, hoursAgo, to, link, items }, index) {
  const account = accounts[owner];
  const postId = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  const read = () => account.posts.get(postId);
  if (!(await read())) {
    await addSamplePost(account, items, { id: postId, createdAt: Date.now() - hoursAgo * HOUR_MS });
  }
  const recipients = to.map((name) => ({
    userId: accounts[name].id,
    extendToFriends: name === link,
  }));
  await account.sharing.share({ postId, recipients });
  for (let post; (post = await read()).state !== 'shared'; await sleep(20)) {
    if (post.state === 'failed') throw new Error(`A sample post was refused: ${post.error}`);
  }
}

async function addContent(accounts) {
  const syncEveryone = () => Promise.all(Object.values(accounts).map(syncAll));
  for (const name of FOUNDERS) await subscribe(accounts[name]);
  // Requests that cross become a friendship.
  const crossing = FRIENDSHIPS.flatMap((pair) => [pair, pair.toReversed()]);
  for (const [from, to] of [...crossing, ...REQUESTS]) await ask(accounts[from], accounts[to]);
  await syncEveryone();
  for (const group of GROUPS) await addGroup(accounts, group);
  for (const message of MESSAGES) await say(accounts, message);
  for (const [index, post] of POSTS.toReversed().entries()) await publish(accounts, post, index);
  await syncEveryone();
}

export async function seed({ apiUrl, mailbox, database }) {
  const phones = join(database.folder, 'phones');
  const sessions = [];
  const accounts = {};
  try {
    for (const member of MEMBERS) {
      const devices = createNodeDevices(join(phones, member.username));
      const session = createSession({ apiUrl, devices });
      sessions.push(session);
      await session.start();
      if (!session.account)
        await signInByMail(session, mailbox, { ...member, email: emailOf(member) });
      await syncAll(session.account);
      accounts[member.username] = session.account;
    }
    await addContent(accounts);
    await Promise.all(sessions.map((session) => session.signOut()));
    await database.markSeeded();
  } finally {
    await Promise.all(sessions.map((session) => session.stop()));
  }
  await rm(phones, { recursive: true, maxRetries: 3 });
}
