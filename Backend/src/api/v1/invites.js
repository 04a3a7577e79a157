import { writing } from '../writing.js';

export default async function inviteRoutes(app) {
  const { invites } = app.context.services;

  app.get('/invite', ({ memberId }) => invites.get(memberId));

  app.post(
    '/invite/reset',
    { config: { perMinute: 60 } },
    writing((tx, { memberId }) => invites.reset(tx, memberId)),
  );
}
