import { hash } from 'node:crypto';
import { conflict } from '../core/errors.js';
import * as records from '../repositories/idempotency.js';

export default function createIdempotency({ vault }) {
  return {
    /**
     * Does `work` unless the member has used this key before. The key is recorded in the write's
     * own transaction, so both happen or neither does, and a refused write leaves its key free.
     */
    async once(tx, { memberId, key, call, lasting }, { work, keep, replay }) {
      const callHash = hash('sha256', call, 'base64url');
      const label = `reply ${memberId} ${key}`;

      if (await records.claim(tx, memberId, key, callHash, lasting)) {
        const reply = await work();
        if (reply instanceof Error) {
          await records.release(tx, memberId, key);
          return reply;
        }
        const kept = JSON.stringify(keep(reply));
        if (kept) await records.keepReply(tx, memberId, key, vault.wrap(label, kept));
        return reply;
      }

      const first = await records.find(tx, memberId, key);
      if (first?.callHash !== callHash) {
        throw conflict('idempotency_key_reused', 'That Idempotency-Key was used for another call.');
      }
      return replay(
        first.replyWrapped ? JSON.parse(vault.unwrap(label, first.replyWrapped)) : undefined,
      );
    },
  };
}
