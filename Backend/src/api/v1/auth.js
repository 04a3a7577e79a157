import { LIMITS } from '@alcove/common/limits.js';
import { readCode, readDisplayName } from '@alcove/common/text.js';
import { typed, withAddress } from '../schemas.js';
import { writing } from '../writing.js';

/** The phone supplies this name, not the member, so a poor one must not stop a sign-in. */
const deviceName = typed((name) => ({
  value: readDisplayName(Array.from(name).slice(0, LIMITS.displayName).join('')).value ?? null,
}));

export default async function authRoutes(app) {
  const { auth, codes } = app.context.services;

  app.post(
    '/auth/sign-in',
    { schema: { body: withAddress() }, config: { access: 'public', perMinute: 120 } },
    async ({ body }, reply) => {
      await codes.send(body);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: { body: withAddress({ code: typed(readCode), deviceName: deviceName.nullish() }) },
      config: { access: 'public', perMinute: 240 },
    },
    ({ body }) => auth.verify(body),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'account' } },
    writing(async (tx, { memberId, tokenId }) => {
      await auth.endToken(tx, memberId, tokenId);
    }),
  );
}
