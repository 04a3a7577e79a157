export default `
-- An account has one draft of at most ten entries, so it is written whole.
CREATE TABLE draft (
  entries TEXT NOT NULL,
  ever_saved INTEGER NOT NULL
);
INSERT INTO draft VALUES ('[]', 0);
`;
