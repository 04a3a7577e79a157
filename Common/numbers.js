/** 1204 → "1,204". On Android, `toLocaleString` would leave the engine for each row of a list. */
export const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 post", "1,204 posts". */
export const counted = (count, noun) => `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;
