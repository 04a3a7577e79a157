/**
 * Makes a `subscribe` that reports a condition's current value and then each change, once.
 * `read` resolves to the value; `listen(report)` returns a subscription.
 */
export const watch = (read, listen) => (listener) => {
  let subscribed = true;
  let last;

  function report(value) {
    if (!subscribed || value === last) return;
    last = value;
    listener(value);
  }

  const subscription = listen(report);
  // An event that overtakes the first reading is newer than it.
  read().then((value) => report(last ?? value));

  return () => {
    subscribed = false;
    subscription.remove();
  };
};
