-- Up Migration

-- A share still ends with its post and with its friendship. Foreign keys also ran two queries for
-- each new share, a fifth of the time of sharing with 20. The one statement that adds shares reads
-- them from `posts` and `friends`, and takes the same locks as those queries did.
ALTER TABLE shares
  DROP CONSTRAINT shares_post_id_fkey,
  DROP CONSTRAINT shares_owner_id_recipient_id_fkey;

CREATE FUNCTION end_shares_of_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM shares WHERE post_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER end_shares AFTER DELETE ON posts
  FOR EACH ROW EXECUTE FUNCTION end_shares_of_post();

CREATE FUNCTION end_shares_with_friend() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM shares WHERE owner_id = OLD.user_id AND recipient_id = OLD.friend_id;
  RETURN NULL;
END $$;

CREATE TRIGGER end_shares AFTER DELETE ON friends
  FOR EACH ROW EXECUTE FUNCTION end_shares_with_friend();
