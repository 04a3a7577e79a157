import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createVault } from '../src/core/vault.js';

test('the same text never wraps the same way twice', () => {
  const vault = createVault(randomBytes(32));
  const wrapped = Array.from({ length: 1000 }, () => vault.wrap('note', 'Hello'));
  assert.equal(new Set(wrapped).size, wrapped.length);
  for (const each of wrapped) assert.equal(vault.unwrap('note', each), 'Hello');
});
