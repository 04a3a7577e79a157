import { readReportNote } from '@alcove/common/text.js';
import { nameOf } from '../../utils/names.js';
import { AppError } from '../errors.js';

const SEND = 'report.send';

const describe = ({ report, name }) => `Report ${report.postId ? `a post by ${name}` : name}`;

/** Reports of a person, or of one of their posts, to whoever runs the server. */
export function createReports({ api, outbox, users }) {
  outbox.define(SEND, {
    topics: ['reports'],
    protective: true,
    describe,
    send: ({ report }, config) => api.post('/reports', report, config),
  });

  return {
    async send({ userId, postId, reason, note: typed = '' }) {
      const { value: note, error } = readReportNote(typed);
      if (error) throw new AppError('bad_input', error);
      const name = nameOf(await users.get(userId));
      await outbox.enqueue(SEND, { name, report: { userId, postId, reason, note } });
    },

    describeWaiting: async () =>
      (await outbox.pending([SEND])).map(({ payload }) => describe(payload)),
  };
}
