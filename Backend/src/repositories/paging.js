/** The end of a query that runs newest first. It takes `pageValues` as $2, $3 and $4. */
export const newest = (time, id) =>
  `(${time}, ${id}) < ($2, $3) ORDER BY ${time} DESC, ${id} DESC LIMIT $4`;

/** The extra row shows whether another page follows. */
export const pageValues = ({ cursor, limit }) => [cursor.time, cursor.id, limit + 1];
