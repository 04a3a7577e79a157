-- Up Migration

ALTER TABLE post_media
  -- Both are set by a file's first part, and from then its whole size counts towards the quota.
  ADD owner_id uuid,
  ADD size integer,
  ADD received integer NOT NULL DEFAULT 0,
  -- The one part that may be counted next. A newer part takes its place.
  ADD writer uuid,
  ADD touched_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX post_media_quota ON post_media (owner_id) INCLUDE (size) WHERE owner_id IS NOT NULL;
CREATE INDEX post_media_unfinished ON post_media (post_id) WHERE NOT complete;

-- A file is its parts in order. Each is stored by itself and never changes.
CREATE TABLE media_parts (
  media_key uuid NOT NULL REFERENCES post_media ON DELETE CASCADE,
  start integer NOT NULL,
  length integer NOT NULL,
  id uuid NOT NULL,
  idempotency_key text,
  PRIMARY KEY (media_key, start)
);

-- Posts whose stored parts have yet to go. The deleting transaction itself writes the row, so
-- neither a cascade nor a crash can skip it.
CREATE TABLE media_removals (
  due_at timestamptz(3) NOT NULL,
  post_id uuid NOT NULL,
  PRIMARY KEY (due_at, post_id)
);

CREATE FUNCTION queue_media_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO media_removals VALUES (now(), OLD.post_id) ON CONFLICT DO NOTHING;
  -- A part on its way may land after the first pass, on a server that dies before it tidies up.
  IF OLD.writer IS NOT NULL THEN
    INSERT INTO media_removals VALUES (now() + interval '1 day', OLD.post_id) ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER queue_removal AFTER DELETE ON post_media
  FOR EACH ROW WHEN (OLD.size IS NOT NULL) EXECUTE FUNCTION queue_media_removal();
