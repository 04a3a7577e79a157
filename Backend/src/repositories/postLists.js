import { maySee, viaFriend } from './access.js';
import { newest, pageValues } from './paging.js';
import { hasAllFiles, postColumns } from './posts.js';

const OWN_PAGE = `FROM posts p
  WHERE p.owner_id = $1 AND ${hasAllFiles('p')} AND ${newest('p.created_at', 'p.id')}`;

const SHOWN_SHARES = `s.owner_id <> ALL ((SELECT ids FROM hidden)::uuid[])
  AND ${newest('s.post_created_at', 's.post_id')}`;

/**
 * The access rule turned inside out, so that a page costs the same however long the history is.
 * A page of own and direct posts comes straight from the indexes. Nothing older than its last row
 * can make the page, so that time bounds one probe for each friend over the linked shares.
 */
const FEED = `
  WITH hidden AS (
    SELECT ARRAY(
      SELECT target_id FROM mutes WHERE user_id = $1
      UNION ALL SELECT target_id FROM blocks WHERE user_id = $1
      UNION ALL SELECT user_id FROM blocks WHERE target_id = $1
    ) AS ids
  ), near AS (
    (SELECT p.created_at AS at, p.id ${OWN_PAGE})
    UNION ALL
    (SELECT s.post_created_at, s.post_id FROM shares s WHERE s.recipient_id = $1 AND ${SHOWN_SHARES})
    ORDER BY at DESC, id DESC LIMIT $4
  ), oldest AS (
    SELECT CASE WHEN count(*) = $4 THEN min(at) ELSE '-infinity' END AS at FROM near
  ), linked AS (
    SELECT probe.*, f.friend_id FROM friends f, LATERAL (
      SELECT s.post_created_at, s.post_id FROM shares s
      WHERE s.recipient_id = f.friend_id AND s.extended
        AND s.post_created_at >= (SELECT at FROM oldest) AND ${SHOWN_SHARES}
    ) probe
    WHERE f.user_id = $1
  ), page AS (
    SELECT DISTINCT ON (at, id) at, id, via
    FROM (SELECT *, NULL::uuid AS via FROM near UNION ALL SELECT * FROM linked) found
    ORDER BY at DESC, id DESC, via NULLS FIRST LIMIT $4
  )
  SELECT post.* FROM page,
    LATERAL (SELECT ${postColumns('page.via')} FROM posts p WHERE p.id = page.id OFFSET 0) post
  ORDER BY page.at DESC, page.id DESC`;

const OWN = `SELECT ${postColumns('NULL')} ${OWN_PAGE}`;

const SAVED = `
  SELECT v.saved_at AS "savedAt", ${postColumns(viaFriend('$1', 'p'))}
  FROM saves v JOIN posts p ON p.id = v.post_id
  WHERE v.user_id = $1 AND ${maySee('$1', 'p')} AND ${newest('v.saved_at', 'v.post_id')}`;

const received = (condition) => `
  SELECT s.shared_at AS "sharedAt", ${postColumns('NULL')}
  FROM shares s JOIN posts p ON p.id = s.post_id
  WHERE s.recipient_id = $1 AND ${condition} AND ${maySee('$1', 'p')}
    AND ${newest('s.shared_at', 's.post_id')}`;

const reader =
  (sql) =>
  (db, viewerId, query, ...more) =>
    db.rows(sql, [viewerId, ...pageValues(query), ...more]);

export const feed = reader(FEED);
export const own = reader(OWN);
export const saved = reader(SAVED);

const sharedByAnyone = reader(received('true'));
const sharedByOne = reader(received('s.owner_id = $5'));

export const sharedWithMe = (db, viewerId, query) =>
  query.ownerId
    ? sharedByOne(db, viewerId, query, query.ownerId)
    : sharedByAnyone(db, viewerId, query);
