-- Up Migration

-- How many numbers have been given. A sequence would leave a gap after a rollback; a row does not.
-- A number that no row of `users` holds belonged to a deleted account.
CREATE TABLE founder_count (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  given int NOT NULL
);
INSERT INTO founder_count (given) SELECT coalesce(max(founder_number), 0) FROM users;

-- A purchase outlives its member as a keyed hash, so that it can never earn a second number.
CREATE TABLE store_purchases (
  hash text PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON store_purchases (user_id);

-- What the member's last receipt said. The status follows from the two times.
CREATE TABLE subscriptions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  original_purchase_at timestamptz(3) NOT NULL,
  paid_until timestamptz(3),
  grace_until timestamptz(3)
);
