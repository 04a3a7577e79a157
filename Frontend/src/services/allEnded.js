/** Like `Promise.all`, but all end before a failure is passed on, so the next try overlaps none. */
export async function allEnded(promises) {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
