-- Up Migration

CREATE TABLE friendships (
  id uuid PRIMARY KEY,
  requester_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  addressee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'pending'
    CHECK (state IN ('pending', 'accepted', 'declined', 'cancelled')),
  -- False for a request made across a block: only its sender ever sees it.
  delivered boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  responded_at timestamptz(3),
  CHECK (requester_id <> addressee_id)
);
CREATE INDEX ON friendships (requester_id, addressee_id);
CREATE INDEX ON friendships (addressee_id);

-- An accepted friendship, once from each side.
CREATE TABLE friends (
  user_id uuid NOT NULL,
  friend_id uuid NOT NULL,
  friendship_id uuid NOT NULL REFERENCES friendships ON DELETE CASCADE,
  PRIMARY KEY (user_id, friend_id)
);
CREATE INDEX ON friends (friendship_id);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, target_id),
  CHECK (user_id <> target_id)
);
CREATE INDEX ON blocks (target_id, user_id);

CREATE TABLE mutes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, target_id),
  CHECK (user_id <> target_id)
);
CREATE INDEX ON mutes (target_id);

CREATE TABLE groups (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, id)
);

-- A group holds only current friends: the row goes with the friendship.
CREATE TABLE group_members (
  owner_id uuid NOT NULL,
  group_id uuid NOT NULL,
  member_id uuid NOT NULL,
  PRIMARY KEY (owner_id, group_id, member_id),
  FOREIGN KEY (owner_id, group_id) REFERENCES groups ON DELETE CASCADE,
  FOREIGN KEY (owner_id, member_id) REFERENCES friends ON DELETE CASCADE
);
CREATE INDEX ON group_members (member_id, owner_id);

CREATE TABLE invites (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  token_wrapped text NOT NULL
);
