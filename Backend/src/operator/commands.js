import { readUsername } from '@alcove/common/text.js';
import { badInput, notFound } from '../core/errors.js';
import { openReport } from './openReport.js';
import { describeReport } from './printing.js';

async function reportNumbered({ reports }, typed) {
  const number = /^#?(\d{1,9})$/.exec(typed.trim())?.[1];
  if (!number) throw badInput('Give the number of a report, such as 12.');
  const report = await reports.find(Number(number));
  if (!report) throw notFound('report');
  return report;
}

function usernameFrom(_services, typed) {
  const { value, error } = readUsername(typed);
  if (error) throw badInput(error);
  return value;
}

const REPORT = { name: 'NUMBER', read: reportNumbered };
const USERNAME = { name: 'USERNAME', read: usernameFrom };

const orElse = (lines, whenNone) => (lines.length ? lines : [whenNone]);

const listing = (withClosed, whenNone) => async (services) =>
  orElse((await services.reports.list({ withClosed })).map(describeReport), whenNone);

/** `run(services, argument)` gives the lines to print. */
export const COMMANDS = {
  reports: { does: 'List the open reports, oldest first', run: listing(false, 'No open reports.') },
  history: { does: 'List every report, closed ones too', run: listing(true, 'No reports.') },
  open: { takes: REPORT, does: 'Show a report with its person and post', run: openReport },
  remove: {
    takes: REPORT,
    does: 'Delete the reported post and close its reports',
    async run({ moderation }, report) {
      await moderation.removePost(report);
      return ['The post was removed.'];
    },
  },
  dismiss: {
    takes: REPORT,
    does: 'Close a report and change nothing else',
    async run({ moderation }, report) {
      const wasOpen = await moderation.dismiss(report);
      return [`Report ${report.id} ${wasOpen ? 'is now' : 'was already'} closed.`];
    },
  },
  suspend: {
    takes: USERNAME,
    does: 'Sign an account out everywhere and refuse its sign-ins',
    async run({ moderation }, username) {
      await moderation.suspend(username);
      return [`@${username} is suspended.`];
    },
  },
  restore: {
    takes: USERNAME,
    does: 'Let a suspended account sign in again',
    async run({ moderation }, username) {
      await moderation.restore(username);
      return [`@${username} can sign in.`];
    },
  },
  suspended: {
    does: 'List the suspended accounts',
    async run({ moderation }) {
      const accounts = await moderation.listSuspended();
      const lines = accounts.map(({ username, since }) => `@${username}  since ${since}`);
      return orElse(lines, 'No account is suspended.');
    },
  },
};

export const USAGE = [
  'Usage: npm run operator -- COMMAND',
  ...Object.entries(COMMANDS).map(
    ([name, { takes, does }]) => `  ${`${name} ${takes?.name ?? ''}`.padEnd(18)}${does}`,
  ),
].join('\n');
