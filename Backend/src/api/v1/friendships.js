import { z } from 'zod';
import { ids, inviteToken, uuid } from '../schemas.js';
import { writing } from '../writing.js';

const request = z
  .object({ id: uuid, userId: uuid, inviteToken })
  .partial()
  .refine((body) => !body.userId !== !body.inviteToken, 'Give a person or an invite link.');

const answer = z.object({ state: z.enum(['accepted', 'declined', 'cancelled']) });

export default async function friendshipRoutes(app) {
  const { friendships } = app.context.services;

  app.get('/friendships', ({ memberId }) => friendships.list(memberId));

  app.post(
    '/friendships',
    { schema: { body: request }, config: { perMinute: 60 } },
    writing((tx, { memberId, body }) => friendships.request(tx, memberId, body), {
      keep: ({ id, state }) => ({ id, state }),
      replay: (db, { memberId }, kept) => friendships.describe(db, memberId, kept),
    }),
  );

  app.patch(
    '/friendships/:id',
    { schema: { params: ids('id'), body: answer } },
    writing((tx, { memberId, params, body }) =>
      friendships.answer(tx, memberId, params.id, body.state),
    ),
  );

  app.delete(
    '/friendships/:id',
    { schema: { params: ids('id') } },
    writing((tx, { memberId, params }) => friendships.unfriend(tx, memberId, params.id)),
  );
}
