export default `
CREATE TABLE unsent_receipts (position INTEGER PRIMARY KEY, proof TEXT NOT NULL UNIQUE);
`;
