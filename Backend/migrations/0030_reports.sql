-- Up Migration

-- A report goes with the person it is about. It outlives its sender and its post, so that
-- neither driving someone off nor deleting the evidence makes it disappear.
CREATE TABLE reports (
  id int PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  subject_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_about_post boolean NOT NULL,
  post_id uuid REFERENCES posts ON DELETE SET NULL,
  reason text NOT NULL,
  note_wrapped text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Null while the report is open.
  outcome text CHECK (outcome IN ('removed', 'dismissed'))
);
CREATE INDEX ON reports (reporter_id, created_at);
CREATE INDEX ON reports (subject_id);
CREATE INDEX ON reports (post_id) WHERE post_id IS NOT NULL;
