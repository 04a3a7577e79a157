/**
 * Gathers items that arrive together, or while earlier ones are being handled, into calls of
 * `run(items) → results`. A lone item waits for nothing. At most `lanes` calls run at once, and
 * never two that hold the same `keyOf(item)`, so the items of one key keep their order.
 */
export function createBatcher({ run, keyOf, lanes, maxSize }) {
  const busyKeys = new Set();
  let waiting = [];
  let running = 0;
  let isScheduled = false;

  function schedule() {
    if (isScheduled || running === lanes || !waiting.length) return;
    isScheduled = true;
    setImmediate(runNext);
  }

  function takeBatch() {
    const [batch, rest] = [[], []];
    for (const entry of waiting) {
      (batch.length < maxSize && !busyKeys.has(entry.key) ? batch : rest).push(entry);
    }
    waiting = rest;
    return batch;
  }

  async function runNext() {
    isScheduled = false;
    const batch = takeBatch();
    if (!batch.length) return;
    running += 1;
    for (const { key } of batch) busyKeys.add(key);
    schedule();
    try {
      const results = await run(batch.map(({ item }) => item));
      batch.forEach(({ resolve }, index) => resolve(results[index]));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    running -= 1;
    for (const { key } of batch) busyKeys.delete(key);
    schedule();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, key: keyOf(item), resolve, reject });
      schedule();
    });
}
