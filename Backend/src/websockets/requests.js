import { notFound, reportError, tooFast } from '../core/errors.js';
import { importFolder } from '../core/modules.js';
import { scaledLimit } from '../core/settings.js';
import { validate } from '../core/validation.js';

const MINUTE_MS = 60_000;

/** Returns `count(key, perMinute)`, which throws once a key has used up this minute's share. */
export function createCounter(settings) {
  const counts = new Map();
  let resetAt = 0;
  return (key, perMinute) => {
    if (Date.now() >= resetAt) {
      counts.clear();
      resetAt = Date.now() + MINUTE_MS;
    }
    counts.set(key, (counts.get(key) ?? 0) + 1);
    if (counts.get(key) > scaledLimit(settings, perMinute)) throw tooFast();
  };
}

/**
 * Answers what phones send. Each file of handlers/ is
 * `{event, schema, perMinute, handle(context, {memberId, tokenId}, payload) → acknowledgement}`.
 */
export async function createDispatcher(context, count) {
  const files = await importFolder(new URL('handlers/', import.meta.url));
  const handlers = new Map(files.map(([, handler]) => [handler.event, handler]));

  async function answer(caller, event, payload) {
    try {
      const handler = handlers.get(event);
      if (!handler) throw notFound('event');
      count(`${event} ${caller.memberId}`, handler.perMinute);
      const { value, error } = validate(handler.schema, payload);
      if (error) throw error;
      return await handler.handle(context, caller, value);
    } catch (error) {
      return reportError(context.log, error).body;
    }
  }

  return async function dispatch(socket, event, args) {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
    const result = await answer(socket.data, event, args[0]);
    acknowledge?.(result);
  };
}
