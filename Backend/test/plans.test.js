import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as messages from '../src/repositories/messages.js';
import { createChat } from './support/chat.js';
import { serverFor } from './support/suite.js';

test('a plan made while there were no messages still finds a resend by index', async (t) => {
  const server = await serverFor(t);
  const { ann, threadId } = await createChat(server);
  await server.database.query('VACUUM ANALYZE');

  const scans = await server.context.db.transaction(async (tx) => {
    await messages.addAll(tx, [{ threadId, senderId: ann.id, id: 'first', wrapped: '' }]);
    return tx.row(
      `SELECT seq_scan, idx_scan FROM pg_stat_xact_user_tables WHERE relname = 'messages'`,
    );
  });
  assert.equal(scans.seq_scan, 0);
  assert.ok(scans.idx_scan > 0);
});
