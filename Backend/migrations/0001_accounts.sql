-- Up Migration

-- The one master key that this database's wrapped values were made with.
CREATE TABLE master_key (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  id text NOT NULL
);

-- An account exists from the first right code. It gets its row in `users` at onboarding.
-- Deleting it removes everything of the member's by cascade.
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  address_hash text NOT NULL UNIQUE,
  address_wrapped text NOT NULL,
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

-- One row for each address, so that the counts outlive the code.
CREATE TABLE address_codes (
  address_hash text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz(3) NOT NULL,
  tries int NOT NULL DEFAULT 0,
  sends int NOT NULL DEFAULT 1,
  sends_until timestamptz(3) NOT NULL DEFAULT now() + interval '1 hour',
  failures int NOT NULL DEFAULT 0,
  failures_until timestamptz(3) NOT NULL DEFAULT '-infinity'
);

CREATE TABLE tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  hash text NOT NULL UNIQUE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  device_name text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON tokens (account_id);

CREATE FUNCTION user_card(id uuid, username text, display_name text, avatar_id uuid, founder_number int)
RETURNS json LANGUAGE sql IMMUTABLE AS $$
  SELECT row_to_json(card) FROM (
    SELECT id, username, display_name AS "displayName", '/api/v1/avatars/' || avatar_id AS "avatarUrl",
           founder_number IS NOT NULL AS "isFounder", founder_number AS "founderNumber"
  ) card
$$;

CREATE TABLE users (
  id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  username text NOT NULL UNIQUE,
  display_name text NOT NULL,
  avatar_id uuid,
  founder_number int,
  silenced_kinds text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The wire form of a User: all that another member may ever learn from this row.
  card json GENERATED ALWAYS AS (user_card(id, username, display_name, avatar_id, founder_number)) STORED
);
CREATE UNIQUE INDEX ON users (founder_number) WHERE founder_number IS NOT NULL;

-- An avatar has its own id, so that its address changes with the picture and names no member.
CREATE TABLE avatars (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

CREATE TABLE retired_usernames (hash text PRIMARY KEY);

CREATE TABLE idempotency_keys (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  key text NOT NULL,
  call_hash text NOT NULL,
  reply_wrapped text,
  lasting boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (account_id, key)
);
CREATE INDEX ON idempotency_keys (created_at) WHERE NOT lasting;

-- @socket.io/postgres-adapter passes events between server processes through this table.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);
