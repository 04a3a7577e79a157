import { createList } from './list.js';
import { sourceOf } from './sources.js';

/** The paged lists of posts. Each is named by `{list, ownerId?}`. */
export function createLists(account) {
  const opened = new Map();

  function listOf(name) {
    const key = `${name.list}:${name.ownerId ?? ''}`;
    if (!opened.has(key)) opened.set(key, createList(account, sourceOf(name, account.id)));
    return opened.get(key);
  }

  /** The feed is fetched at once. Any other list is fetched when a screen next reads it. */
  function lookAgain() {
    for (const list of opened.values()) list.markStale();
    return listOf({ list: 'feed' }).freshen();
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
