import { LIMITS } from '@alcove/common/limits.js';
import { z } from 'zod';
import { pageLimit } from '../schemas.js';
import { writing } from '../writing.js';

const signedText = z.string().max(16 * 1024);

const proof = z.object({
  store: z.enum(['apple', 'google']),
  receipt: signedText,
  signature: signedText.nullish(),
  renewalInfo: signedText.nullish(),
});

const wallQuery = z.object({
  cursor: z.coerce.number().int().min(0).max(LIMITS.founders).default(0),
  limit: pageLimit,
});

export default async function founderRoutes(app) {
  const { founders } = app.context.services;

  app.get('/founders', { schema: { querystring: wallQuery } }, ({ memberId, query }) =>
    founders.wall(memberId, query),
  );

  app.get('/founders/me', ({ memberId }) => founders.standing(memberId));

  app.post(
    '/founders/receipts',
    { schema: { body: proof }, config: { perMinute: 60 } },
    writing((tx, { memberId, body }) => founders.takeReceipt(tx, memberId, body)),
  );
}
