-- Up Migration

-- A phone starts an expired upload again by itself. It must not do so for one that was deleted.
ALTER TABLE used_post_ids ADD expired boolean NOT NULL DEFAULT false;
