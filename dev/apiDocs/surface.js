import { API_PREFIX } from '@alcove/common/names.js';
import { createApp } from '../../Backend/src/api/app.js';
import { toJsonSchema } from '../../Backend/src/api/openapi.js';
import { createLog } from '../../Backend/src/core/log.js';
import { importFolder } from '../../Backend/src/core/modules.js';
import { MAX_EVENT_BYTES } from '../../Backend/src/websockets/sockets.js';

const HANDLERS = new URL('../../Backend/src/websockets/handlers/', import.meta.url);

function schemaOf(parameters = [], place) {
  const fields = parameters.filter((parameter) => parameter.in === place);
  return {
    properties: Object.fromEntries(fields.map(({ name, schema }) => [name, schema])),
    required: fields.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Every route that the server publishes, with its limits and its input as JSON Schema. */
export async function readRoutes() {
  // The routes are registered and never called, so they need no database behind them.
  const services = new Proxy({}, { get: () => ({}) });
  const settings = { rateLimitFactor: 1 };
  const app = await createApp({ settings, services, log: createLog('silent') });
  await app.ready();
  const { paths } = app.swagger();
  await app.close();

  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, route]) => ({
      name: `${method.toUpperCase()} ${path.replace(API_PREFIX, '').replace(/{(\w+)}/g, ':$1')}`,
      method: method.toUpperCase(),
      path,
      access: route['x-access'],
      perMinute: route['x-calls-per-minute'],
      bytes: route['x-body-bytes'],
      params: schemaOf(route.parameters, 'path'),
      query: schemaOf(route.parameters, 'query'),
      body: route.requestBody?.content['application/json'].schema,
    })),
  );
}

/** The same for every event that a phone may send. */
export const readEvents = async () =>
  (await importFolder(HANDLERS)).map(([, { event, perMinute, schema }]) => ({
    name: event,
    perMinute,
    bytes: MAX_EVENT_BYTES,
    body: toJsonSchema(schema),
  }));
