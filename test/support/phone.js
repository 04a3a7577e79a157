import assert from 'node:assert/strict';
import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createClient, eventually } from '../../Backend/test/support/index.js';
import { createNodeDevices } from '../../dev/node/devices.js';
import { signInByMail, syncAll } from '../../dev/node/steps.js';
import { addSamplePost, samples } from '../../dev/samples/index.js';
import { createSession } from '../../Frontend/src/services/session.js';
import { openLine } from './line.js';

/** The files under `folder` whose raw bytes hold `needle`. One that vanishes meanwhile holds nothing. */
export async function filesHolding(folder, needle) {
  const unlessGone = (reading) =>
    reading.catch((error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)));
  const found = [];
  for (const entry of await unlessGone(readdir(folder, { withFileTypes: true }))) {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) found.push(...(await filesHolding(path, needle)));
    else if ((await unlessGone(readFile(path))).includes(needle)) found.push(path);
  }
  return found;
}

/**
 * The app without its screens, on a line of its own to `server`. It starts signed out.
 * `prepare(devices)` may change the devices before each start.
 */
export async function openPhone(server, { prepare } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'alcove-phone-'));
  const line = await openLine(server.url);
  let isOnline = true;

  async function start() {
    phone.devices = createNodeDevices(folder);
    phone.devices.network.set(isOnline);
    await prepare?.(phone.devices);
    phone.session = createSession({ apiUrl: line.url, devices: phone.devices });
    phone.session.events.on('notice', (notice) => phone.notices.push(notice));
    await phone.session.start();
  }

  const phone = {
    folder,
    line,
    notices: [],

    get account() {
      return phone.session.account;
    },

    async signIn({ email, username, displayName } = phone) {
      await signInByMail(phone.session, server.mailbox, { email, username, displayName });
      const { id, me, authHeaders } = phone.account;
      const api = createClient(server.url, authHeaders.Authorization.replace('Bearer ', ''));
      Object.assign(phone, { id, email, username, displayName, user: me(), api });
      await phone.sync();
      return phone;
    },

    /** `meanwhile` runs while the app is closed. */
    async restart(meanwhile) {
      await phone.session.stop();
      await meanwhile?.();
      await start();
    },

    /** Airplane mode. It lasts across a restart. */
    async setOnline(value) {
      isOnline = value;
      line.setConnected(value);
      phone.devices.network.set(value);
      if (value) await eventually(() => phone.session.state().online, 'the phone reconnects');
    },

    sync: () => syncAll(phone.account),

    /** Saves a private post of `samples` and plain strings, and resolves to its id. */
    capture: (items, options) =>
      addSamplePost(
        phone.account,
        [items].flat().map((item) => (typeof item === 'string' ? samples.text(item) : item)),
        options,
      ),

    /** `link` lists those among `members` whose friends may see it too. Resolves to the Post. */
    async share(postId, members, { link = [], wait = true } = {}) {
      const recipients = members.map((member) => ({
        userId: member.id,
        extendToFriends: link.includes(member),
      }));
      await phone.account.sharing.share({ postId, recipients });
      if (wait) {
        await phone.reaches(postId, 'shared');
        await phone.account.outbox.flush();
      }
      return phone.account.posts.get(postId);
    },

    /** `capture` and `share` in one. */
    publish: async (items, members, options) =>
      phone.share(await phone.capture(items, options), members, options),

    /** Waits until the post, by its id here or on the server, is in `state`, and resolves to it. */
    reaches: (postId, state) =>
      eventually(async () => {
        const post = await phone.account.posts.get(postId);
        if (post?.state === 'failed' && state === 'shared') assert.fail(post.error);
        return post?.state === state && post;
      }, `the post is ${state} on ${phone.displayName}'s phone`),

    /** What a list would show now, without asking the server. */
    posts: async (list = 'feed', ownerId) =>
      (await phone.account.lists.read({ list, ownerId })).posts,

    filesHolding: (needle) => filesHolding(folder, needle),

    async close() {
      await phone.session.stop();
      await line.close();
      await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };

  await start();
  return phone;
}
