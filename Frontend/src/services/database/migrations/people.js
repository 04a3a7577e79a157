export default `
-- What the server last confirmed of each resource that is fetched whole, as JSON:
-- friendships, blocks, mutes, groups and the invite link.
CREATE TABLE snapshots (path TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
