import { createList } from './list.js';
import { sourceOf } from './sources.js';

/** Announced when a list must be read again though no row has changed. */
export const topicOf = ({ list, ownerId }) => `list:${list}:${ownerId ?? ''}`;

/** The paged lists of posts. Each is named by `{list, ownerId?}`. */
export function createLists(account) {
  const opened = new Map();

  function listOf(name) {
    const topic = topicOf(name);
    if (!opened.has(topic)) {
      const announce = () => account.changes.emit(topic);
      opened.set(topic, createList(account, sourceOf(name, account.id), announce));
    }
    return opened.get(topic);
  }

  /** The feed is fetched at once. Any other list is fetched when a screen next reads it. */
  async function lookAgain() {
    const feed = listOf({ list: 'feed' });
    for (const list of opened.values()) list.markStale();
    try {
      await feed.freshen();
    } finally {
      for (const [topic, list] of opened) if (list !== feed) account.changes.emit(topic);
    }
  }

  return {
    start: () => void account.sync.on('posts', lookAgain),
    read: (name) => listOf(name).read(),
    reach: ({ postId, ...name }) => listOf(name).reach(postId),
    loadMore: (name) => listOf(name).loadMore(),

    async refresh(name) {
      await account.sync.run('posts');
      await listOf(name).freshen();
    },
  };
}
