import pLimit from 'p-limit';
import { asAppError } from '../errors.js';
import { exportPosts } from './exporting.js';
import { importPosts } from './importing.js';
import { createStaging } from './staging.js';

/** Moves all of one's own posts out of this phone, or into it, as one ZIP file. */
export function createArchive(account) {
  const { files, system } = account.devices;
  const outgoing = `${account.folders.scratch}/export`;
  const incoming = `${account.folders.scratch}/import.zip`;
  const inTurn = pLimit(1);
  const undoImport = () => createStaging(account).undo();

  const run = (work) =>
    inTurn(async () => {
      const release = await system.keepAwake('archive');
      try {
        // The last export stays until now, or the next start: the app that it was handed to may
        // go on reading it after the share sheet has closed.
        await files.remove(outgoing);
        return await work();
      } catch (error) {
        throw asAppError(error);
      } finally {
        release();
      }
    });

  return {
    /** Takes `{signal, onProgress, localOnly}`. Resolves to the file's `path`, and what it holds. */
    export: (options = {}) =>
      run(async () => {
        const path = `${outgoing}/alcove-${new Date().toISOString().slice(0, 10)}.zip`;
        try {
          return { path, ...(await exportPosts(account, path, options)) };
        } catch (error) {
          await files.remove(outgoing);
          throw error;
        }
      }),

    /** Takes over the picked copy at `uri`, and `{signal, onProgress}`. A failure changes nothing. */
    import: (uri, transfer = {}) =>
      run(async () => {
        try {
          await undoImport();
          await files.adopt(uri, incoming);
          return await importPosts(account, incoming, transfer);
        } finally {
          await files.remove(incoming);
          await account.background(undoImport());
        }
      }),

    start: () => void account.background(inTurn(undoImport)),
  };
}
