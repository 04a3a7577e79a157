import { readCode } from '@alcove/common/text.js';
import { typed, withAddress } from '../schemas.js';

export default async function accountRoutes(app) {
  const { addresses, deletion } = app.context.services;

  app.get('/users/me/address', ({ memberId }) => addresses.get(memberId));

  app.post(
    '/users/me/address/code',
    { schema: { body: withAddress() }, config: { perMinute: 10 } },
    async ({ memberId, body }, reply) => {
      await addresses.sendCode(memberId, body);
      return reply.code(202).send({});
    },
  );

  app.put(
    '/users/me/address',
    { schema: { body: withAddress({ code: typed(readCode) }) }, config: { perMinute: 30 } },
    ({ memberId, body }) => addresses.change(memberId, body),
  );

  app.delete('/users/me', async ({ memberId }, reply) => {
    await deletion.removeAccount(memberId);
    return reply.code(204).send();
  });
}
