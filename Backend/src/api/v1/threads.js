import { z } from 'zod';
import messageSend from '../../websockets/handlers/messageSend.js';
import { ids, pageQuery } from '../schemas.js';
import { writing } from '../writing.js';

/** Any ISO time that PostgreSQL can hold, as UTC. */
const time = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toJSON())
  .refine((text) => /^(?!0000)\d{4}-/.test(text), 'That time is out of range.');

export default async function threadRoutes(app) {
  const { threads, messages } = app.context.services;
  const params = ids('id');

  app.get('/threads', { schema: { querystring: pageQuery } }, ({ memberId, query }) =>
    threads.list(memberId, query),
  );

  app.post(
    '/threads',
    { schema: { body: ids('userId') } },
    writing((tx, { memberId, body }) => threads.open(tx, memberId, body.userId), {
      keep: ({ id }) => id,
      replay: (db, { memberId }, id) => threads.describe(db, memberId, id),
    }),
  );

  app.get(
    '/threads/:id/messages',
    { schema: { params, querystring: pageQuery.extend({ since: time.optional() }) } },
    (request) => messages.list(request.memberId, request.params.id, request.query),
  );

  // For a phone whose socket is down. The message's own id does the work of an Idempotency-Key.
  app.post(
    '/threads/:id/messages',
    { schema: { params, body: messageSend.schema.omit({ threadId: true }) } },
    (request) => messages.send(request.memberId, { ...request.body, threadId: request.params.id }),
  );

  app.put(
    '/threads/:id/read',
    { schema: { params, body: z.object({ upTo: time }) } },
    writing((tx, request) =>
      threads.markRead(tx, request.memberId, request.params.id, request.body.upTo),
    ),
  );
}
