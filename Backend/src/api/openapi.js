import { API_PREFIX } from '@alcove/common/names.js';
import swagger from '@fastify/swagger';
import { z } from 'zod';
import { DEFAULT_PER_MINUTE } from './guards.js';

export const toJsonSchema = (schema) =>
  z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });

/** Publishes every route's input, size limit and rate limit, read from the routes themselves. */
export async function addOpenApi(app) {
  function describe({ schema = {}, url, route }) {
    const parts = ['params', 'querystring', 'headers', 'body'].filter((part) => schema[part]);
    return {
      url,
      schema: {
        ...schema,
        ...Object.fromEntries(parts.map((part) => [part, toJsonSchema(schema[part])])),
        security: route.config?.access === 'public' ? [] : [{ token: [] }],
        'x-access': route.config?.access ?? 'member',
        'x-calls-per-minute': route.config?.perMinute ?? DEFAULT_PER_MINUTE,
        'x-body-bytes': route.bodyLimit ?? app.initialConfig.bodyLimit,
      },
    };
  }

  await app.register(swagger, {
    openapi: {
      info: { title: 'Alcove', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describe,
  });
  app.get(`${API_PREFIX}/openapi.json`, { config: { access: 'public', perMinute: 60 } }, () =>
    app.swagger(),
  );
}
