import { readFile } from 'node:fs/promises';
import { grouped } from '@alcove/common/numbers.js';
import { format } from 'prettier';
import { describeFields } from './fields.js';
import { SUMMARIES } from './summaries.js';
import { readEvents, readRoutes } from './surface.js';

const TEMPLATE = new URL('page.md', import.meta.url);
export const API_PAGE = new URL('../../docs/api.md', import.meta.url);
const ACCESS = { public: ' Needs no token.', account: ' Needs no profile.', member: '' };

const code = (text) => `\`${text}\``;

const size = (bytes) =>
  bytes < 1024 ** 2 ? `${bytes / 1024} KiB` : `${Math.floor(bytes / 1024 ** 2)} MiB`;

const table = (head, rows) =>
  [head, head.map(() => '-'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');

function inputOf({ query, body }) {
  const inQuery = describeFields(query).map((field) => `query ${field}`);
  return [...inQuery, ...describeFields(body)].join('<br>');
}

function routeSections(routes) {
  const left = new Map(routes.map((route) => [route.name, route]));

  function row([name, [purpose, reply]]) {
    const route = left.get(name);
    if (!left.delete(name)) throw new Error(`dev/apiDocs/summaries.js names no route by ${name}.`);
    const limit = `${grouped(route.perMinute)}${route.method === 'GET' ? '' : `; ${size(route.bytes)}`}`;
    return [code(name), purpose + ACCESS[route.access], inputOf(route), code(reply), limit];
  }

  const head = ['Route', 'Purpose', 'Input', 'Reply', 'A minute; body'];
  const sections = Object.entries(SUMMARIES).map(
    ([title, summaries]) => `## ${title}\n\n${table(head, Object.entries(summaries).map(row))}`,
  );
  if (left.size) throw new Error(`Add to dev/apiDocs/summaries.js: ${[...left.keys()].join(', ')}`);
  return sections.join('\n\n');
}

const eventTable = (events) =>
  table(
    ['Event', 'Payload', 'A minute', 'Size'],
    events.map((each) => [
      code(each.name),
      inputOf(each),
      grouped(each.perMinute),
      size(each.bytes),
    ]),
  );

/** Replaces what stands between `<!-- name -->` and `<!-- /name -->`, for each of `blocks`. */
async function fill(file, blocks) {
  const text = (await readFile(file, 'utf8')).replace(
    /(<!-- (\w+) -->).*?(<!-- \/\2 -->)/gs,
    (_all, start, name, end) => [start, blocks[name], end].join('\n\n'),
  );
  return format(text, { parser: 'markdown', embeddedLanguageFormatting: 'off' });
}

export async function renderPage() {
  const [routes, events] = [await readRoutes(), await readEvents()];
  return fill(TEMPLATE, { routes: routeSections(routes), events: eventTable(events) });
}
