import { LIMITS } from '@alcove/common/limits.js';
import { readDisplayName, readUsername } from '@alcove/common/text.js';
import { z } from 'zod';
import { ids, typed } from '../schemas.js';
import { writing } from '../writing.js';

const username = typed(readUsername);
const profile = z.object({
  username,
  displayName: typed(readDisplayName),
  avatar: z.base64().min(1).nullish(),
});
const withAvatar = { bodyLimit: 2 * LIMITS.avatarBytes };

export default async function userRoutes(app) {
  const { users } = app.context.services;

  app.post(
    '/users',
    { ...withAvatar, schema: { body: profile }, config: { access: 'account', perMinute: 60 } },
    writing((tx, { memberId, body }) => users.create(tx, memberId, body)),
  );

  app.get('/users/me', ({ memberId }) => users.get(memberId, memberId));

  app.patch(
    '/users/me',
    { ...withAvatar, schema: { body: profile.partial() }, config: { perMinute: 60 } },
    writing((tx, { memberId, body }) => users.update(tx, memberId, body)),
  );

  app.get(
    '/users/lookup',
    { schema: { querystring: z.object({ username }) }, config: { perMinute: 60 } },
    ({ memberId, query }) => users.lookUp(memberId, query.username),
  );

  app.get('/users/:id', { schema: { params: ids('id') } }, ({ memberId, params }) =>
    users.get(memberId, params.id),
  );

  app.get(
    '/avatars/:id',
    { schema: { params: ids('id') }, config: { perMinute: 6000 } },
    async ({ memberId, params }, reply) => {
      const jpeg = await users.avatar(memberId, params.id);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
