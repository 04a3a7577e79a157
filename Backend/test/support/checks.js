import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export async function assertRefused(call, status, code) {
  const reply = await call;
  assert.equal(reply.status, status, JSON.stringify(reply.body));
  assert.deepEqual(Object.keys(reply.body.error), ['code', 'message']);
  if (code) assert.equal(reply.body.error.code, code);
  return reply.body.error;
}

export const healthOf = async (url) => (await fetch(`${url}/health`, { method: 'HEAD' })).status;

export const isFullHint = ({ topics }) => topics.length === 3;

export const idsOf = (things) => things.map(({ id }) => id);

export const postIdsAt = async (member, path) => idsOf((await member.ok.get(path)).posts);

export const statusesOf = async (calls) =>
  (await Promise.all(calls)).map(({ status }) => status).sort();

/** Follows `next` to the end of a list. `path` already has a query string. */
export async function readAllPages(member, path, field) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await member.ok.get(cursor ? `${path}&cursor=${cursor}` : path);
    rows.push(...page[field]);
    cursor = page.next;
  }
  return rows;
}

/**
 * Resolves to the events that each member's socket heard while `action` ran.
 * A last marker event shows that nothing more is on its way, so silence needs no waiting.
 */
export async function heardDuring({ context }, members, action) {
  const sockets = await Promise.all(members.map((member) => member.connect()));
  await action();
  const marker = randomUUID();
  context.events.emit(context.db, idsOf(members), marker, {});
  await Promise.all(sockets.map((socket) => socket.next(marker)));
  return sockets.map((socket) => socket.close().heard);
}
