export default `
CREATE TABLE posts (
  id TEXT PRIMARY KEY,
  server_id TEXT UNIQUE,
  owner_id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  state TEXT NOT NULL,
  -- 1 when this phone holds the post's own files, which no reply of the server may remove.
  original INTEGER NOT NULL,
  -- A place is the post's cursor in a list. It is null in the lists that the post is not in.
  place TEXT GENERATED ALWAYS AS (created_at || '_' || coalesce(server_id, id)) STORED,
  saved_place TEXT,
  shared_place TEXT,
  via_id TEXT,
  -- The post's turn in the upload lane, while it waits there.
  lane_turn INTEGER,
  error TEXT,
  -- 0 until this phone has made or fetched the post's shares.
  audience_known INTEGER NOT NULL DEFAULT 0,
  -- The server id that an imported post had when it was exported.
  former_server_id TEXT,
  last_screenshot_at TEXT,
  seen_screenshot_at TEXT,
  key TEXT,
  -- Null when the manifest could not be opened.
  items TEXT
);
CREATE INDEX posts_by_place ON posts (place);
CREATE INDEX posts_by_owner ON posts (owner_id, place);
CREATE INDEX posts_by_state ON posts (state, server_id);
CREATE INDEX posts_saved ON posts (saved_place) WHERE saved_place IS NOT NULL;
CREATE INDEX posts_shared ON posts (shared_place) WHERE shared_place IS NOT NULL;
CREATE INDEX posts_in_lane ON posts (lane_turn) WHERE lane_turn IS NOT NULL;
CREATE INDEX posts_imported ON posts (former_server_id) WHERE former_server_id IS NOT NULL;
CREATE INDEX posts_by_item ON posts (items ->> '$[0].id') WHERE state <> 'received';

CREATE TABLE shares (
  post_id TEXT NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id TEXT NOT NULL,
  extended INTEGER NOT NULL,
  PRIMARY KEY (post_id, user_id)
) WITHOUT ROWID;

CREATE TABLE pending_shares (
  post_id TEXT NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id TEXT NOT NULL,
  extended INTEGER NOT NULL,
  edit_id TEXT NOT NULL,
  PRIMARY KEY (post_id, user_id)
) WITHOUT ROWID;

CREATE TABLE screenshots (
  post_id TEXT NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id TEXT NOT NULL,
  at TEXT NOT NULL,
  PRIMARY KEY (post_id, user_id)
) WITHOUT ROWID;

CREATE TABLE discarded_files (name TEXT PRIMARY KEY) WITHOUT ROWID;
`;
