import { z } from 'zod';
import { inviteToken } from '../schemas.js';
import { writing } from '../writing.js';

export default async function inviteRoutes(app) {
  const { friendships, invites } = app.context.services;

  app.get('/invite', ({ memberId }) => invites.get(memberId));

  app.get(
    '/invites/:token',
    { schema: { params: z.object({ token: inviteToken }) }, config: { perMinute: 60 } },
    async ({ params }) => ({ user: await friendships.inviter(params.token) }),
  );

  app.post(
    '/invite/reset',
    { config: { perMinute: 60 } },
    writing((tx, { memberId }) => invites.reset(tx, memberId)),
  );
}
