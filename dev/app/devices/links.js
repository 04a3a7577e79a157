/** `initial` is the link that started the app, and `open(url)` taps one while it runs. */
export function createLinks(initial) {
  const listeners = new Set();

  return {
    initial: async () => initial,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    open: (url) => [...listeners].forEach((listener) => listener(url)),
  };
}
