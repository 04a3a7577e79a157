import { hash } from 'node:crypto';
import { LIMITS } from '@alcove/common/limits.js';
import { z } from 'zod';
import { badInput } from '../../core/errors.js';
import { NEW_POST_BYTES, newPost } from '../newPost.js';
import { ids, uuid } from '../schemas.js';
import { writing } from '../writing.js';

const recipient = z.object({ userId: uuid, extendToFriends: z.boolean().default(false) });
const audience = z.object({
  recipients: z.array(recipient).max(LIMITS.recipientsPerCall),
  post: newPost.optional(),
});

/** Those skipped are kept by digest, because an id would outlive a deleted account. */
const digest = (userId) => hash('sha256', userId, 'base64url');

function skippedAmong({ recipients }, digests = []) {
  const named = new Map(recipients.map(({ userId }) => [digest(userId), userId]));
  return digests.flatMap((kept) => named.get(kept) ?? []);
}

export default async function shareRoutes(app) {
  const { shares } = app.context.services;

  app.get('/posts/:id/shares', { schema: { params: ids('id') } }, async ({ memberId, params }) => ({
    shares: await shares.list(memberId, params.id),
  }));

  app.post(
    '/posts/:id/shares',
    { bodyLimit: NEW_POST_BYTES, schema: { params: ids('id'), body: audience } },
    writing(
      (tx, { memberId, params, body: { recipients, post } }) => {
        if (!post) return shares.put(tx, memberId, params.id, recipients);
        if (post.id !== params.id) throw badInput('The post’s id is not the one in the address.');
        return shares.putWithPost(tx, memberId, post, recipients);
      },
      {
        // A phone may resend after months in a drawer, and must not undo an unshare made since.
        lasting: true,
        keep: ({ skipped }) => (skipped.length ? skipped.map(digest) : undefined),
        async replay(db, { memberId, params, body }, digests) {
          const now = await shares.describe(db, memberId, params.id);
          const skipped = skippedAmong(body, digests);
          return { shares: now.shares, skipped, createdAt: body.post && now.createdAt };
        },
      },
    ),
  );

  const unshare = writing((tx, { memberId, params }) =>
    shares.remove(tx, memberId, params.id, params.userId),
  );
  app.delete('/posts/:id/shares', { schema: { params: ids('id') } }, unshare);
  app.delete('/posts/:id/shares/:userId', { schema: { params: ids('id', 'userId') } }, unshare);

  app.get('/links', ({ memberId }) => shares.countLinks(memberId));

  app.delete(
    '/links',
    { schema: { querystring: ids('postId', 'userId').partial().strict() } },
    writing((tx, { memberId, query }) => shares.closeLinks(tx, memberId, query)),
  );
}
