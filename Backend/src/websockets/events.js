import { EVENTS } from '@alcove/common/names.js';

/**
 * What services say to phones. Each call takes the transaction that it speaks of, and nothing
 * is sent unless and until that commits. Given the database itself, it is sent at once.
 */
export function createEvents(send) {
  function afterCommit(tx, rooms, delivery) {
    // To Socket.IO, no rooms means everyone.
    if (rooms.length) tx.afterCommit(() => send({ rooms, ...delivery }));
  }

  const emit = (tx, memberIds, event, payload) => afterCommit(tx, memberIds, { event, payload });

  return {
    emit,
    hint: (tx, memberIds, topics) => emit(tx, memberIds, EVENTS.syncHint, { topics }),
    /** Closes the sockets of these tokens or members. */
    disconnect: (tx, ids) => afterCommit(tx, ids, { disconnect: true }),
  };
}
