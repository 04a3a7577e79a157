export default `
-- A row is written before its file and deleted after it, so no file is ever unaccounted for.
CREATE TABLE cached_files (
  name TEXT PRIMARY KEY,
  -- Null once the file has been evicted and only waits to be removed.
  server_id TEXT,
  media_key TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  used_at INTEGER NOT NULL,
  UNIQUE (server_id, media_key)
) WITHOUT ROWID;
`;
