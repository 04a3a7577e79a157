-- Up Migration

-- Every kind but 'share', which is kept on the share itself.
CREATE TABLE notifications (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  at timestamptz(3) NOT NULL DEFAULT now(),
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  kind text NOT NULL,
  actor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  thread_id uuid,
  PRIMARY KEY (user_id, at, id)
);
CREATE INDEX ON notifications (actor_id, user_id);
CREATE INDEX ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX ON notifications USING brin (at);
