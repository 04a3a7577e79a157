/**
 * Awaits steps whose statements were started together, to share a round trip. If several fail,
 * the earliest in the list is the one that speaks, as if they had run one after another.
 */
export async function together(steps) {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
