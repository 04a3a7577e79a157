import { LIMITS } from '@alcove/common/limits.js';
import { asAppError } from '../errors.js';
import { BOTTOM, TOP, fetchedDownTo } from './ranges.js';
import { readRows, removeAbsent } from './sources.js';

const PAGE = LIMITS.pageDefault;
/** How many rows on each side of the reader are kept fresh. */
const MARGIN = 12;
const ON_SERVER = ['shared', 'received'];

/**
 * One list of posts. It is always read from the phone. A late share can land at any depth, so
 * nothing fetched stays fresh past a hint: each stretch is fetched again when the reader nears it.
 */
export function createList(account, source, announce) {
  let size = PAGE;
  let fetched = [];
  let readerAt = null;
  let due = true;
  let answered = false;
  let failure = null;
  let shown = [];
  let told = null;

  async function readWindow() {
    const pendingSaves = await account.posts.pendingSaves();
    const rows = await readRows(account, source, size + 1, pendingSaves);
    shown = rows.map(({ id, list_place: place, state }) => ({ id, place, state }));
    return { rows, pendingSaves };
  }

  /** A place is sent as a cursor, so a private post's would give away its id and time. */
  const serverPlaceFrom = (index) =>
    shown.filter(({ state }, at) => at <= index && ON_SERVER.includes(state)).at(-1)?.place ?? TOP;

  /** The first place near the top or near the reader that is stale, if any. */
  function stalePlace() {
    if (fetchedDownTo(fetched, TOP) === TOP) return TOP;
    const index = shown.findIndex(({ id }) => id === readerAt);
    const from = serverPlaceFrom(index - MARGIN);
    const edge = shown.length > size ? shown.at(-1).place : BOTTOM;
    const reached = fetchedDownTo(fetched, from);
    return reached > (shown[index + MARGIN]?.place ?? edge) ? reached : null;
  }

  /** What a screen is told besides the rows. A fetch can change it without changing any of them. */
  function extent() {
    const { online } = account.connection;
    const lastPlace = shown.at(-1)?.place ?? TOP;
    return {
      hasMore: shown.length > size || (online && fetchedDownTo(fetched, lastPlace) !== BOTTOM),
      settled: answered || !online,
      // Until the server has answered once, a list with no rows is not known to be empty.
      failure: online && !answered ? failure : null,
    };
  }

  async function fetchBelow(top) {
    // A hint that comes meanwhile replaces `fetched`, and so discounts this page too.
    const ranges = fetched;
    const params = { ...source.params, cursor: top === TOP ? undefined : top };
    let range;
    await account.posts.fetchPage(source.path, params, (tx, page) => {
      range = { top, bottom: page.next ?? BOTTOM };
      answered = true;
      return removeAbsent(tx, source, range, page.posts);
    });
    ranges.push(range);
  }

  const freshen = account.sync.persistent(async () => {
    due = false;
    try {
      for (let top = stalePlace(); top !== null; top = stalePlace()) {
        await fetchBelow(top);
        await readWindow();
      }
    } catch (error) {
      const { kind, message } = asAppError(error);
      failure = { kind, message };
      throw error;
    } finally {
      if (Object.entries(extent()).some(([name, value]) => value !== told?.[name])) announce();
    }
  });

  const freshenQuietly = () =>
    account.sync.begun && account.connection.online && account.background(freshen());

  return {
    freshen,

    markStale() {
      fetched = [];
      due = true;
    },

    async read() {
      const { rows, pendingSaves } = await readWindow();
      const posts = await account.posts.present(rows.slice(0, size), pendingSaves);
      if (due) freshenQuietly();
      told = extent();
      return { posts, ...told };
    },

    async reach(postId) {
      readerAt = postId;
      await freshenQuietly();
    },

    async loadMore() {
      readerAt = shown.slice(0, size).at(-1)?.id ?? null;
      if (shown.length >= size) size += PAGE;
      announce();
      await readWindow();
      await freshenQuietly();
    },
  };
}
