import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { tooFast } from '../core/errors.js';
import { scaledLimit } from '../core/settings.js';

export const DEFAULT_PER_MINUTE = 1200;
const BAD_TOKENS_PER_MINUTE = 1200;
const COUNTERS_KEPT = 100_000;

/**
 * Checks who is calling and how often. A route's `config` may hold:
 * - `access`: 'public', 'account' (a token, before onboarding too) or, by default, 'member';
 * - `perMinute`: calls for each member, or for each network address on a public route.
 */
export async function addGuards(app) {
  const { settings, services } = app.context;

  await app.register(rateLimit, {
    cache: COUNTERS_KEPT,
    max: ({ routeOptions }) =>
      scaledLimit(settings, routeOptions.config.perMinute ?? DEFAULT_PER_MINUTE),
    keyGenerator: (request) =>
      `${request.memberId ?? normalizeIP(request.ip ?? '')} ${request.method} ${request.routeOptions.url}`,
    errorResponseBuilder: () => tooFast(),
  });
  const countBadToken = app.createRateLimit({ max: scaledLimit(settings, BAD_TOKENS_PER_MINUTE) });

  app.decorateRequest('memberId', null);
  app.decorateRequest('tokenId', null);

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    try {
      Object.assign(
        request,
        await services.auth.identify(token, { needsProfile: access !== 'account' }),
      );
    } catch (error) {
      throw error.status === 401 && (await countBadToken(request)).isExceeded ? tooFast() : error;
    }
  });
}
