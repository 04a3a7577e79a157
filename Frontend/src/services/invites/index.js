import { createSnapshot } from '../people/snapshot.js';

const RESET = 'invite.reset';

/** The member's own invite link, and whose a received one is. */
export function createInvites(account) {
  const { api, outbox } = account;
  const topics = ['invite'];
  const snapshot = createSnapshot(account, {
    path: '/invite',
    topics,
    empty: {},
    // A link that is about to stop working is no longer offered.
    edits: { [RESET]: (_link, next) => next },
    fromReply: (link) => link,
  });

  outbox.define(RESET, {
    topics,
    protective: true,
    describe: () => 'Reset your invite link',
    send: (_payload, config) => api.post('/invite/reset', {}, config),
    done: (tx, _payload, link) => snapshot.confirm(tx, RESET, link),
  });

  /** `url` is null until it has been fetched once, and while a reset is `pending`. */
  async function link() {
    const { url = null, pending = false } = await snapshot.read();
    return { url, pending };
  }

  return {
    start: snapshot.start,
    forgetReceived: snapshot.forget,
    link,
    reset: () => outbox.enqueue(RESET, {}),

    /** Whom a request by this token would reach. One's own link is known with no connection. */
    async ownerOf(token) {
      if ((await link()).url?.endsWith(`/${token}`)) return account.me();
      return (await api.get(`/invites/${token}`)).user;
    },
  };
}
