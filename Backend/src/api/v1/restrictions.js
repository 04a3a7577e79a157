import { ids } from '../schemas.js';
import { writing } from '../writing.js';

/** /blocks and /mutes have the same three routes. */
export default async function restrictionRoutes(app) {
  for (const name of ['blocks', 'mutes']) {
    const service = app.context.services[name];

    app.get(`/${name}`, async ({ memberId }) => ({ users: await service.list(memberId) }));

    app.post(
      `/${name}`,
      { schema: { body: ids('userId') }, config: { perMinute: 120 } },
      writing((tx, { memberId, body }) => service.add(tx, memberId, body.userId)),
    );

    app.delete(
      `/${name}/:userId`,
      { schema: { params: ids('userId') } },
      writing((tx, { memberId, params }) => service.remove(tx, memberId, params.userId)),
    );
  }
}
