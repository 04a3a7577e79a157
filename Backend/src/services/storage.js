import { ApiError, unavailable } from '../core/errors.js';
import { openStore } from '../storage/index.js';

function rethrow(error) {
  throw error instanceof ApiError ? error : unavailable(error);
}

/** The store of sealed parts. To a caller, any fault of it is an outage that will pass. */
export default function createStorage({ settings, hooks }) {
  let store;
  hooks.on('start', async () => {
    store = await openStore(settings);
  });

  return {
    write: (part, chunks) => store.write(part, chunks).catch(rethrow),
    remove: (part) => store.remove(part).catch(rethrow),
    removePost: (postId) => store.removePost(postId).catch(rethrow),

    async *read(part, start, end) {
      try {
        yield* store.read(part, start, end);
      } catch (error) {
        rethrow(error);
      }
    },
  };
}
