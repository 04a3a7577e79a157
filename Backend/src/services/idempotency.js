import { hash } from 'node:crypto';
import { allEnded } from '@alcove/common/allEnded.js';
import { conflict } from '../core/errors.js';
import * as records from '../repositories/idempotency.js';

/** Thrown to roll back the work of a call that turns out to be a repeat. */
const REPEAT = new Error('That key has been used.');

export default function createIdempotency({ db, vault }) {
  return {
    /**
     * Does `work` in a transaction unless the member has used this key before. The key is recorded
     * in that transaction, so both happen or neither does, and a refused write leaves its key free.
     */
    async once({ memberId, key, call, lasting }, { work, keep, replay }) {
      const callHash = hash('sha256', call, 'base64url');
      const label = `reply ${memberId} ${key}`;

      async function claim(tx) {
        if (!(await records.claim(tx, memberId, key, callHash, lasting))) throw REPEAT;
      }

      async function attempt(tx) {
        // Nearly every key is new, so the work sets off in the same round trip as the claim.
        const [, reply] = await allEnded([claim(tx), work(tx)]);
        if (reply instanceof Error) {
          await records.release(tx, memberId, key);
          return reply;
        }
        const kept = JSON.stringify(keep(reply));
        if (kept) await records.keepReply(tx, memberId, key, vault.wrap(label, kept));
        return reply;
      }

      async function answerRepeat(error) {
        if (error !== REPEAT) throw error;
        const first = await records.find(db, memberId, key);
        if (first?.callHash !== callHash) {
          throw conflict(
            'idempotency_key_reused',
            'That Idempotency-Key was used for another call.',
          );
        }
        return replay(
          first.replyWrapped ? JSON.parse(vault.unwrap(label, first.replyWrapped)) : undefined,
        );
      }

      return db.transaction(attempt).catch(answerRepeat);
    },
  };
}
