import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileOf } from '../../Frontend/src/utils/itemFiles.js';
import { samples } from './index.js';
import { openPhone } from './phone.js';
import { openPoorLink } from './poorLink.js';

export const MIB = 1024 * 1024;

export const videoOf = (size) => ({ ...samples.video(), bytes: randomBytes(size) });

/** `who`'s phone, with a `link` to the server that the test can break. */
export async function phoneOnPoorLink(t, server, who) {
  const link = await openPoorLink(server.url);
  const phone = await openPhone({ ...server, url: link.url });
  t.after(() => phone.close().finally(link.close));
  return Object.assign(await phone.signIn(who), { link });
}

/** Opens a file of a post's first item as a screen would, and resolves to its bytes. */
export async function openFile(phone, { serverId }, { variant = 'full', ...transfer } = {}) {
  const { account } = phone;
  await account.posts.open(serverId);
  const [item] = (await account.posts.get(serverId)).items;
  return readFile(new URL(await account.media.open(serverId, fileOf(item, variant), transfer)));
}

/** Compared by hand, because a failing deepEqual would print megabytes. */
export const assertIntact = (bytes, sample) =>
  assert.ok(Buffer.compare(bytes, sample.bytes) === 0, 'the file arrives intact');

export async function cachedFiles({ devices }, { folders }) {
  const names = ['media', 'arriving'].map((name) => devices.files.list(`${folders.cache}/${name}`));
  return (await Promise.all(names)).flat();
}

const spansOf = (calls, header) =>
  calls.map(({ headers }) => {
    const [start, last] = headers[header].match(/\d+/g).map(Number);
    return { start, end: last + 1 };
  });

export const partsSent = ({ line }) => spansOf(line.calls(/^PUT \/media/), 'content-range');
export const rangesAsked = ({ line }) => spansOf(line.calls(/^GET \/media\/[^/]+$/), 'range');
