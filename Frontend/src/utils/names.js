/** The person in a sent request may be known by username alone, or not yet at all. */
export const nameOf = (user) => user?.displayName ?? (user ? `@${user.username}` : 'someone');

/** Drops case and accents, so that "tomas" finds Tomás and Émile sorts among the E's. */
const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** Sorts `{user}` entries on keys made once: `localeCompare` leaves the engine for each pair on Android. */
export const byName = (entries) =>
  entries
    .map((entry) => ({ entry, key: `${fold(nameOf(entry.user))}\n${entry.user.username}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ entry }) => entry);

/** A test of whether some names hold every word that was typed into a filter. */
export function nameFilter(typed) {
  const words = fold(typed).split(/[\s@]+/);
  return (...names) => {
    const text = fold(names.join(' '));
    return words.every((word) => text.includes(word));
  };
}
