import { badInput, tooFast } from '../core/errors.js';
import { scaledLimit } from '../core/settings.js';
import * as reports from '../repositories/reports.js';
import * as users from '../repositories/users.js';

const REPORTS_PER_DAY = 50;

const labelOf = (subjectId) => `report note ${subjectId}`;

export default function createReports({ db, settings, vault }) {
  const withNote = ({ noteWrapped, ...report }) => ({
    ...report,
    note: noteWrapped && vault.unwrap(labelOf(report.subjectId), noteWrapped),
  });

  return {
    /**
     * Succeeds whether or not the member can still see the person or the post. Being blocked must
     * not stop a report, and the answer must not show a block.
     */
    async add(tx, memberId, { note, ...report }) {
      if (report.userId === memberId) throw badInput('You cannot report yourself.', 'self');
      await users.lock(tx, [memberId, report.userId]);
      if ((await reports.countSentToday(tx, memberId)) >= scaledLimit(settings, REPORTS_PER_DAY)) {
        throw tooFast('You have sent many reports today. Try again tomorrow.', 'too_many_reports');
      }
      const noteWrapped = note ? vault.wrap(labelOf(report.userId), note) : null;
      await reports.add(tx, memberId, { ...report, noteWrapped });
    },

    list: async ({ withClosed }) => (await reports.list(db, withClosed)).map(withNote),

    async find(id) {
      const report = await reports.find(db, id);
      return report && withNote(report);
    },
  };
}
