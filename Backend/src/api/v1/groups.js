import { readGroupName } from '@alcove/common/text.js';
import { z } from 'zod';
import { ids, typed, uuid } from '../schemas.js';
import { writing } from '../writing.js';

const MAX_MEMBERS = 10_000;
const bodyLimit = 512 * 1024;

const group = z.object({
  name: typed(readGroupName),
  memberIds: z.array(uuid).max(MAX_MEMBERS).optional(),
});

export default async function groupRoutes(app) {
  const { groups } = app.context.services;
  const withoutMembers = {
    keep: ({ id, name }) => ({ id, name }),
    replay: (db, { memberId }, kept) => groups.describe(db, memberId, kept),
  };

  app.get('/groups', async ({ memberId }) => ({ groups: await groups.list(memberId) }));

  app.post(
    '/groups',
    { bodyLimit, schema: { body: group.extend({ id: uuid.optional() }) } },
    writing((tx, { memberId, body }) => groups.create(tx, memberId, body), withoutMembers),
  );

  app.patch(
    '/groups/:id',
    { bodyLimit, schema: { params: ids('id'), body: group.partial() } },
    writing(
      (tx, { memberId, params, body }) => groups.update(tx, memberId, params.id, body),
      withoutMembers,
    ),
  );

  app.delete(
    '/groups/:id',
    { schema: { params: ids('id') } },
    writing((tx, { memberId, params }) => groups.remove(tx, memberId, params.id)),
  );
}
