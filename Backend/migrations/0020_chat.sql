-- Up Migration

-- A pair's one thread. Every send locks and rewrites this row, so its pages keep room to spare,
-- and no column that a send changes is indexed.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  second_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Changes in the same transaction as the friendship, so the row's lock also settles access.
  read_only boolean NOT NULL DEFAULT false,
  by_first int NOT NULL DEFAULT 0,
  by_second int NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (first_id, second_id),
  CHECK (first_id < second_id)
) WITH (fillfactor = 50);
CREATE INDEX ON threads (second_id);

CREATE TABLE messages (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sent_at timestamptz(3) NOT NULL,
  sender_id uuid NOT NULL,
  -- How many each member had sent, this one included. An unread count is a subtraction.
  by_first int NOT NULL,
  by_second int NOT NULL,
  id text COLLATE "C" NOT NULL,
  text_wrapped text NOT NULL,
  PRIMARY KEY (thread_id, sent_at),
  UNIQUE (id, thread_id)
);

-- How far a member has read. The other member never learns of it.
CREATE TABLE read_marks (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id uuid NOT NULL,
  read_at timestamptz(3) NOT NULL,
  read_count int NOT NULL,
  PRIMARY KEY (thread_id, user_id)
);
