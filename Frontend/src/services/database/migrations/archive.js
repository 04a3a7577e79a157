export default `
-- The posts of an import that has not been committed. It names their files before they exist, so
-- that a killed import can be cleared away.
CREATE TABLE staged_posts (position INTEGER PRIMARY KEY, post TEXT NOT NULL);
`;
