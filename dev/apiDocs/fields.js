import { grouped } from '@alcove/common/numbers.js';

const FORMATS = { uuid: 'id', byte: 'base64', 'date-time': 'ISO time' };

function describeType(schema) {
  const { type, format, pattern, maxLength, minimum, maximum, maxItems, items } = schema;
  const upTo = (most) => (most ? ` of up to ${grouped(most)}` : '');
  if (schema.enum) return schema.enum.map((value) => `\`${value}\``).join(' or ');
  if (type === 'object') return `{${describeFields(schema).join('; ')}}`;
  if (type === 'array') return `list${upTo(maxItems)}, each ${describeType(items)}`;
  if (type === 'integer') return `${grouped(minimum)} to ${grouped(maximum)}`;
  if (type !== 'string') return type;
  return (
    FORMATS[format] ?? (pattern ? `text that matches \`${pattern}\`` : `text${upTo(maxLength)}`)
  );
}

/** One line of Markdown for each field of an object's JSON Schema. */
export const describeFields = ({ properties = {}, required = [] } = {}) =>
  Object.entries(properties).map(([name, field]) =>
    [
      `\`${name}${required.includes(name) ? '' : '?'}\` ${describeType(field)}`,
      field.nullable ? ' or null' : '',
      'default' in field ? `, default ${field.default}` : '',
    ].join(''),
  );
