import { LIMITS } from '@alcove/common/limits.js';
import { z } from 'zod';
import { ids, uuid } from '../schemas.js';
import { writing } from '../writing.js';

const recipient = z.object({ userId: uuid, extendToFriends: z.boolean().default(false) });
const audience = z.object({ recipients: z.array(recipient).max(LIMITS.recipientsPerCall) });

export default async function shareRoutes(app) {
  const { shares } = app.context.services;

  app.get('/posts/:id/shares', { schema: { params: ids('id') } }, async ({ memberId, params }) => ({
    shares: await shares.list(memberId, params.id),
  }));

  app.post(
    '/posts/:id/shares',
    { schema: { params: ids('id'), body: audience } },
    writing(
      (tx, { memberId, params, body }) => shares.put(tx, memberId, params.id, body.recipients),
      {
        keep: ({ skipped }) => (skipped.length ? skipped : undefined),
        replay: (tx, { params }, skipped) => shares.describe(tx, params.id, skipped),
      },
    ),
  );

  app.delete(
    '/posts/:id/shares/:userId',
    { schema: { params: ids('id', 'userId') } },
    writing((tx, { memberId, params }) => shares.remove(tx, memberId, params.id, params.userId)),
  );

  app.get('/links', ({ memberId }) => shares.countLinks(memberId));

  app.delete(
    '/links',
    { schema: { querystring: ids('postId', 'userId').partial().strict() } },
    writing((tx, { memberId, query }) => shares.closeLinks(tx, memberId, query)),
  );
}
