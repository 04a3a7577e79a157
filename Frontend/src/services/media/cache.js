import pLimit from 'p-limit';
import { coalesce } from '../coalesce.js';
import { downloadFile } from './download.js';
import { newFileName } from './fileTypes.js';
import { createLedger } from './ledger.js';
import { createSharedJobs } from './sharedJobs.js';

const PREVIEWS_AT_ONCE = 4;
/** A phone removes files on the JavaScript thread, so a long run of removals lets the screen draw. */
const REMOVALS_BETWEEN_PAUSES = 25;

const pause = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Opened copies of the server's files. Originals live in another folder, which this never touches. */
export function createCache(account) {
  const { files, crypto } = account.devices;
  const ready = `${account.folders.cache}/media`;
  const arriving = `${account.folders.cache}/arriving`;
  const ledger = createLedger(account);
  const jobs = createSharedJobs();
  // Previews queue only behind each other. A full file is fetched only while someone waits for it.
  const previewTurn = pLimit(PREVIEWS_AT_ONCE);
  const writers = new Map();
  const holds = new Set();

  const serverIdsOf = (users) => Array.from(users, ({ serverId }) => serverId);

  const sweep = coalesce(async () => {
    const names = await ledger.unwantedNames();
    for (const [index, name] of names.entries()) {
      if (writers.has(name)) await jobs.stop(writers.get(name).jobKey);
      await files.remove(`${arriving}/${name}`);
      await files.remove(`${ready}/${name}`);
      if ((index + 1) % REMOVALS_BETWEEN_PAUSES === 0) await pause();
    }
    if (names.length) await ledger.forget(names);
  });

  async function download(post, file, name, transfer) {
    async function onSize(bytes) {
      const entry = { name, serverId: post.serverId, mediaKey: file.mediaKey, bytes };
      const inUse = serverIdsOf([...holds, ...writers.values()]);
      if (await ledger.admit(entry, inUse)) account.background(sweep());
    }
    await downloadFile(account, post, file, { ...transfer, path: `${arriving}/${name}`, onSize });
    await files.move(`${arriving}/${name}`, `${ready}/${name}`);
    account.changes.emit('storage');
  }

  async function provide(post, file, jobKey, transfer) {
    const known = await ledger.find(post.serverId, file.mediaKey);
    const name = known?.name ?? newFileName(crypto, file.mime);
    const path = `${ready}/${name}`;
    const fetchIt = () => download(post, file, name, transfer);
    writers.set(name, { jobKey, serverId: post.serverId });
    try {
      if (known && (await files.size(path)) !== null) ledger.markUsed(name);
      else await (file.isPreview ? previewTurn(fetchIt) : fetchIt());
      return path;
    } finally {
      writers.delete(name);
    }
  }

  return {
    sweep,

    /** Resolves to the path of a file's opened copy, fetching whatever is missing of it. */
    fetch(post, file, transfer) {
      const jobKey = `${post.serverId}:${file.mediaKey}`;
      return jobs.join(jobKey, (shared) => provide(post, file, jobKey, shared), transfer);
    },

    /** Spares a post's files from eviction while `work` runs. */
    async holding(serverId, work) {
      const hold = { serverId };
      holds.add(hold);
      try {
        return await work();
      } finally {
        holds.delete(hold);
      }
    },

    async bytesUsed() {
      let bytes = await ledger.totalBytes();
      for (const partial of await ledger.named(await files.list(arriving))) {
        bytes -= partial.bytes - ((await files.size(`${arriving}/${partial.name}`)) ?? 0);
      }
      return Math.max(0, bytes);
    },

    async clear() {
      await ledger.evictAll(serverIdsOf(holds));
      await sweep();
    },

    /** The account removes the folder next, and no late write may bring it back. */
    async forget(tx) {
      await Promise.all(Array.from(writers.values(), ({ jobKey }) => jobs.stop(jobKey)));
      await ledger.forgetAll(tx);
    },
  };
}
