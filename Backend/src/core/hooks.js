/** Lets one service take part in another's work, in turn and inside the same transaction. */
export function createHooks() {
  const listeners = new Map();
  return {
    on(name, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    },
    async run(name, ...details) {
      for (const listener of listeners.get(name) ?? []) await listener(...details);
    },
  };
}
