import { fileURLToPath } from 'node:url';
import { API_PREFIX } from '@alcove/common/names.js';
import autoload from '@fastify/autoload';
import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { badInput, notFound, reportError } from '../core/errors.js';
import { validate } from '../core/validation.js';
import { addGuards } from './guards.js';
import { addOpenApi } from './openapi.js';

const DEFAULT_BODY_BYTES = 128 * 1024;

const routesIn = (folder, prefix) => ({
  dir: fileURLToPath(new URL(folder, import.meta.url)),
  options: { prefix },
  forceESM: true,
  maxDepth: 0,
});

function refuse(error, request, reply) {
  const refusal = reportError(request.log, error);
  return reply.code(refusal.status).type('application/json').send(refusal.body);
}

/** The route's pattern stands in for the address, which may hold a username or an invite token. */
function logCall(request, reply, done) {
  const ms = Math.round(reply.elapsedTime * 10) / 10;
  request.log.info({ req: request, status: reply.statusCode, ms }, 'call');
  done();
}

function forbidCaching(_request, reply, done) {
  reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
  done();
}

export async function createApp(context) {
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.trustProxy,
    bodyLimit: DEFAULT_BODY_BYTES,
    // Calls that arrive during a shutdown are answered properly, and their connections closed.
    return503OnClosing: false,
    frameworkErrors: (_error, request, reply) =>
      refuse(badInput('That address is malformed.'), request, reply),
  });
  app.decorate('context', context);
  app.setValidatorCompiler(
    ({ schema }) =>
      (input) =>
        validate(schema, input),
  );
  app.setErrorHandler(refuse);
  app.setNotFoundHandler((request, reply) => refuse(notFound('address'), request, reply));
  app.addHook('onRequest', forbidCaching);
  app.addHook('onResponse', logCall);

  // Many HTTP clients name JSON as the type of every call, also of those with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  // Axios calls a missing body a form.
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, text, done) => done(text ? badInput('Send the body as JSON.') : null),
  );

  // Any origin is safe: calls carry a bearer token, never a cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-range', 'accept-ranges', 'retry-after'],
    maxAge: 86_400,
  });
  await addGuards(app);
  await addOpenApi(app);
  await app.register(autoload, routesIn('site'));
  await app.register(autoload, routesIn('v1', API_PREFIX));
  return app;
}
