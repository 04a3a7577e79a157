export default `
CREATE TABLE users (id TEXT PRIMARY KEY, profile TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE outbox (
  position INTEGER PRIMARY KEY AUTOINCREMENT,
  idempotency_key TEXT NOT NULL,
  kind TEXT NOT NULL,
  payload TEXT NOT NULL
);
CREATE INDEX outbox_by_kind ON outbox (kind);
`;
