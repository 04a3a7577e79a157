-- Up Migration

-- Every id that a post has ever had, so that a deleted one is never accepted again.
CREATE TABLE used_post_ids (id uuid PRIMARY KEY);

-- Ids that a member deleted before creating them: a cancel can overtake its create.
CREATE TABLE cancelled_post_ids (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE posts (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL DEFAULT now(),
  last_screenshot_at timestamptz(3),
  -- The keys of `post_media` in order. They never change, and a feed page needs no join for them.
  media_keys uuid[] NOT NULL DEFAULT '{}',
  key_wrapped text NOT NULL,
  manifest text NOT NULL
);
-- Sealed bytes do not compress.
ALTER TABLE posts ALTER manifest SET STORAGE EXTERNAL;
CREATE INDEX ON posts (owner_id, created_at, id);

CREATE TABLE post_media (
  media_key uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  complete boolean NOT NULL DEFAULT false
);
CREATE INDEX ON post_media (post_id);

-- Only live shares have a row, and a share cannot outlive the friendship it was made in.
-- The post's owner and time are copied here so that a feed page is read from the indexes alone.
CREATE TABLE shares (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  recipient_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  post_created_at timestamptz(3) NOT NULL,
  shared_at timestamptz(3) NOT NULL DEFAULT now(),
  extended boolean NOT NULL DEFAULT false,
  -- A share is its own notification, which halves the rows written and ends both together.
  -- Null if the recipient had silenced it.
  notification_id uuid,
  PRIMARY KEY (post_id, recipient_id),
  FOREIGN KEY (owner_id, recipient_id) REFERENCES friends ON DELETE CASCADE
);
CREATE INDEX shares_feed ON shares (recipient_id, post_created_at, post_id) INCLUDE (owner_id);
CREATE INDEX shares_linked_feed ON shares (recipient_id, post_created_at, post_id) INCLUDE (owner_id)
  WHERE extended;
CREATE INDEX shares_links ON shares (owner_id, post_id, recipient_id) WHERE extended;
CREATE INDEX shares_received ON shares (recipient_id, shared_at, post_id);
CREATE INDEX shares_of_pair ON shares (owner_id, recipient_id, shared_at, post_id);

CREATE TABLE saves (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  saved_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON saves (user_id, saved_at, post_id);

CREATE TABLE screenshots (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  viewer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, viewer_id, at)
);
CREATE INDEX ON screenshots (viewer_id);
