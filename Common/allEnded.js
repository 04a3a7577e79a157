/**
 * As `Promise.all`, but a failure is passed on only once all have ended. If several fail, the
 * earliest in the list is the one that speaks, as if they had run one after another.
 */
export async function allEnded(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
