import { LIMITS } from '@alcove/common/limits.js';
import { SEAL_OVERHEAD } from '@alcove/common/sealedFormat.js';
import { z } from 'zod';
import { notFound } from '../../core/errors.js';
import { ids, uuid } from '../schemas.js';
import { writing } from '../writing.js';

const KEY_BYTES = 32;

const base64Of = (min, max, message) =>
  z.base64().refine((text) => {
    const size = Buffer.byteLength(text, 'base64');
    return size >= min && size <= max;
  }, message);

const newPost = z.object({
  id: uuid,
  createdAt: z.iso
    .datetime({ offset: true })
    .transform((text) => new Date(text))
    .refine((time) => time.getUTCFullYear() >= 1900, 'That date is too long ago.'),
  key: base64Of(KEY_BYTES, KEY_BYTES, `A post key has ${KEY_BYTES} bytes.`),
  manifest: base64Of(
    SEAL_OVERHEAD,
    LIMITS.manifestBytes,
    `A manifest is one sealed piece of at most ${LIMITS.manifestBytes / 1024} KB.`,
  ),
  items: z
    .array(ids('mediaKey'))
    .max(LIMITS.filesPerPost)
    .refine(
      (items) => new Set(items.map(({ mediaKey }) => mediaKey)).size === items.length,
      'A post cannot list the same file twice.',
    ),
});

export default async function postRoutes(app) {
  const { posts } = app.context.services;
  const onePost = { schema: { params: ids('id') } };

  app.post(
    '/posts',
    { bodyLimit: 2 * LIMITS.manifestBytes, schema: { body: newPost }, config: { perMinute: 300 } },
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
