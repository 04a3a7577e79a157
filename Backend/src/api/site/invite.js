import { readInviteToken } from '@alcove/common/text.js';
import { CONTENT_POLICY, invitePage } from './views/invitePage.js';

/** Where an invite link lands in a browser. It names nobody: links get forwarded and previewed. */
export default async function inviteLanding(app) {
  const { settings, services } = app.context;

  app.get('/invite/:token', { config: { access: 'public' } }, async ({ params }, reply) => {
    const token = readInviteToken(`/invite/${params.token}`).value;
    const isLive = token && (await services.invites.isLive(token));
    return reply
      .code(isLive ? 200 : 404)
      .type('text/html; charset=utf-8')
      .headers({
        'content-security-policy': CONTENT_POLICY,
        'referrer-policy': 'no-referrer',
        'x-robots-tag': 'noindex',
      })
      .send(invitePage(isLive ? token : null, settings));
  });
}
