export default `
-- Times are the server's ISO text, and '' where there is none yet.
CREATE TABLE threads (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL UNIQUE,
  read_only INTEGER NOT NULL,
  -- The server's count as of its last_message_at. It covers messages that were never fetched.
  unread INTEGER NOT NULL,
  last_message_at TEXT NOT NULL,
  read_at TEXT NOT NULL,
  -- Nothing is missing between earlier_cursor (null at the thread's start) and fetched_to.
  fetched_to TEXT NOT NULL DEFAULT '',
  earlier_cursor TEXT
);

CREATE TABLE messages (
  thread_id TEXT NOT NULL REFERENCES threads ON DELETE CASCADE,
  sent_at TEXT NOT NULL,
  id TEXT NOT NULL,
  sender_id TEXT NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (thread_id, sent_at)
);
CREATE INDEX messages_by_id ON messages (id, sender_id);
CREATE INDEX messages_by_sender ON messages (thread_id, sender_id, sent_at);

CREATE TABLE refused_messages (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL,
  text TEXT NOT NULL,
  written_at TEXT NOT NULL,
  reason TEXT NOT NULL
);

CREATE TABLE chat_drafts (user_id TEXT PRIMARY KEY, text TEXT NOT NULL, written_at TEXT NOT NULL);
`;
