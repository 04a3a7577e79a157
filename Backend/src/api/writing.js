import { badInput } from '../core/errors.js';

/**
 * Makes a route handler that runs `work(tx, request)` in one transaction and honours
 * Idempotency-Key. When `work` returns nothing, the answer is 204. A refusal that it throws rolls
 * everything back; one that it returns is sent after the commit.
 *
 * A repeat gets the first reply again. A reply that holds posts or other people must not sit in
 * storage for a month, so its route stores only `keep(reply)` and answers a repeat with
 * `replay(db, request, kept)`.
 *
 * A key is forgotten after 30 days, unless the route makes it `lasting`.
 */
export function writing(
  work,
  { keep = (reply) => reply, replay = (_db, _request, kept) => kept, lasting = false } = {},
) {
  return async function handleWrite(request, reply) {
    const { db, services } = request.server.context;
    const { memberId, method, url, headers } = request;
    const key = headers['idempotency-key'];
    if (key !== undefined && !/^[ -~]{1,200}$/.test(key)) {
      throw badInput('An Idempotency-Key has 1 to 200 plain characters.');
    }

    const write = async (tx) => work(tx, request);
    const result = await (key
      ? services.idempotency.once(
          { memberId, key, call: `${method} ${url}`, lasting },
          { work: write, keep, replay: (kept) => replay(db, request, kept) },
        )
      : db.transaction(write));
    if (result instanceof Error) throw result;
    return result ?? reply.code(204).send();
  };
}
