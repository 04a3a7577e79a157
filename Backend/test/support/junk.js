import fc from 'fast-check';

const NO_ID = '00000000-0000-0000-0000-000000000000';
export const junk = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      'a\0b',
      'a\ud800b',
      "'; DROP TABLE users; --",
      '{a,b}',
      'x'.repeat(5000),
      `${NO_ID}\0`,
    ],
    ...[
      '2023-02-30T00:00:00.000Z',
      '0000-01-01T00:00:00.000Z',
      '9999-12-31T23:59:59.999-23:59',
      'infinity',
    ],
    ...[
      `2023-13-01T00:00:00.000Z_${NO_ID}`,
      `0000-01-01T00:00:00.000Z_${NO_ID}`,
      `9999-12-31T23:59:59.999Z_${NO_ID}`,
    ],
    ...[null, true, -1, 1.5, 2 ** 31, 1e308, [], [null], {}, { length: 1e9 }, { toString: 1 }],
  ),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
);

/** Mostly right, so that one wrong part gets past the others' checks and as deep as it can. */
export function nearly(schema, known, name) {
  return fc.oneof(
    { weight: 4, arbitrary: plausible(schema, known, name) },
    { weight: 1, arbitrary: junk },
  );
}

function plausible(schema, known, name) {
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, part]) => [
      key,
      nearly(part, known, key),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  }
  if (schema.items) return fc.array(nearly(schema.items, known, name), { maxLength: 3 });
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') {
    const anyId = fc.oneof(fc.constantFrom(...known.ids), fc.uuid());
    if (!known.fields[name]) return anyId;
    return fc.oneof({ weight: 2, arbitrary: fc.constant(known.fields[name]) }, anyId);
  }
  if (schema.format === 'date-time') return fc.constant(known.fields.createdAt);
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer') return fc.nat(100);
  if (known.fields[name]) return fc.constant(known.fields[name]);
  if (schema.format === 'byte') return fc.base64String();
  return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : fc.string();
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

const inHeader = fc.oneof(
  fc.string(),
  fc.constantFrom(
    'bytes=9-1',
    'bytes=-0',
    'bytes 0-0/0',
    'Bearer',
    'Bearer \xff',
    'x'.repeat(5000),
  ),
);
const HEADERS = ['authorization', 'content-range', 'content-type', 'idempotency-key', 'range'];
const anyHeader = fc.dictionary(fc.constantFrom(...HEADERS), inHeader, { maxKeys: 1 });

/** `{url, body, headers}` for a route. `known` holds real `ids`, and right values of `fields`. */
export const anyCall = (route, known) =>
  fc
    .record({
      params: plausible(route.params, known),
      query: plausible(route.query, known),
      body: route.body ? nearly(route.body, known) : fc.constant(undefined),
      headers: fc.oneof(fc.constant({}), anyHeader),
    })
    .map(({ params, query, ...rest }) => {
      const path = route.path.replace(/{(\w+)}/g, (_, name) => inUrl(params[name]));
      const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
      return { url: `${path}?${search.join('&')}`, ...rest };
    });
