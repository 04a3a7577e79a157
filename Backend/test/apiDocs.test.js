import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { API_PAGE, renderPage } from '../../dev/apiDocs/render.js';

test('the API reference matches the routes', async () => {
  const isCurrent = (await readFile(API_PAGE, 'utf8')) === (await renderPage());
  assert.ok(isCurrent, 'docs/api.md is stale: run npm run docs:api');
});
