import { ids } from '../schemas.js';
import { writing } from '../writing.js';

export default async function deviceRoutes(app) {
  const { devices } = app.context.services;

  app.get('/devices', async ({ memberId, tokenId }) => ({
    devices: await devices.list(memberId, tokenId),
  }));

  app.delete(
    '/devices/:id',
    { schema: { params: ids('id') } },
    writing((tx, { memberId, params }) => devices.signOut(tx, memberId, params.id)),
  );
}
