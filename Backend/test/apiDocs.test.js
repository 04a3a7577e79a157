import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { renderPages } from '../../dev/apiDocs/render.js';

test('the API reference and the table of limits match the routes', async () => {
  for (const [file, text] of await renderPages()) {
    assert.ok((await readFile(file, 'utf8')) === text, `${file} is stale: run npm run docs:api`);
  }
});
