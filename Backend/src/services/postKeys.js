import { FifoMap } from 'toad-cache';

const KEYS_KEPT = 50_000;

const labelOf = (postId) => `post key ${postId}`;

/**
 * Unwrapping thirty keys costs more than the rest of a feed page, so the results are kept.
 * That decides no access: a key is only ever looked up by the row that a query just allowed.
 */
export default function createPostKeys({ vault }) {
  const unwrapped = new FifoMap(KEYS_KEPT);

  return {
    wrap: ({ id, key }) => vault.wrap(labelOf(id), key),

    unwrap({ id, keyWrapped }) {
      let key = unwrapped.get(keyWrapped);
      if (!key) {
        key = vault.unwrap(labelOf(id), keyWrapped);
        unwrapped.set(keyWrapped, key);
      }
      return key;
    },
  };
}
