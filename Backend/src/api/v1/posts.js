import { LIMITS } from '@alcove/common/limits.js';
import { z } from 'zod';
import { notFound } from '../../core/errors.js';
import { NEW_POST_BYTES, newPost } from '../newPost.js';
import { ids, uuid } from '../schemas.js';
import { writing } from '../writing.js';

export default async function postRoutes(app) {
  const { posts } = app.context.services;
  const onePost = { schema: { params: ids('id') } };

  app.post(
    '/posts',
    { bodyLimit: NEW_POST_BYTES, schema: { body: newPost }, config: { perMinute: 300 } },
    writing((tx, { memberId, body }) => posts.create(tx, memberId, body), {
      keep: () => undefined,
      replay: (db, { memberId, body }) => posts.describe(db, memberId, body.id),
    }),
  );

  app.get('/posts/:id', onePost, ({ memberId, params }) => posts.get(memberId, params.id));

  app.get('/posts/:id/keys', onePost, async ({ memberId, params }) => ({
    key: await posts.key(memberId, params.id),
  }));

  app.post(
    '/posts/visible',
    { schema: { body: z.object({ ids: z.array(uuid).max(LIMITS.visibleIds) }) } },
    async ({ memberId, body }) => ({ ids: await posts.visibleAmong(memberId, body.ids) }),
  );

  app.delete(
    '/posts/:id',
    onePost,
    writing(async (tx, { memberId, params }) =>
      (await posts.remove(tx, memberId, params.id)) ? undefined : notFound('post'),
    ),
  );
}
