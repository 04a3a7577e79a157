/**
 * Runs `work` on an object backed by native memory, then frees that memory rather than wait for the
 * garbage collector.
 */
export async function releasing(object, work) {
  try {
    return await work(object);
  } finally {
    object.release?.();
  }
}
