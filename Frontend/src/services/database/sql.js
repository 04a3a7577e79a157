/** Matches a list of any length, bound as one JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
