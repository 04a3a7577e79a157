import { describeLocalAccounts, exportLocalAccount } from '../../services/archive/signedOut.js';
import { areaSlice } from '../areaSlice.js';

const UNDER_ROW = { quiet: true };

export const {
  useExportPostsMutation,
  useImportPostsMutation,
  useLazyLocalAccountsQuery,
  useLocalAccountUsageQuery,
  useEraseLocalAccountMutation,
} = areaSlice((build) => ({
  exportPosts: build.action(
    (account, { signedOutId, ...transfer }, { session }) =>
      signedOutId
        ? exportLocalAccount(session.localAccounts, signedOutId, transfer)
        : account.archive.export(transfer),
    UNDER_ROW,
  ),
  importPosts: build.action(
    (account, { uri, ...transfer }) => account.archive.import(uri, transfer),
    UNDER_ROW,
  ),
  localAccounts: build.remote((_account, _arg, { session }) => session.localAccounts.list()),
  localAccountUsage: build.remote((_account, _arg, { session }) =>
    describeLocalAccounts(session.localAccounts),
  ),
  eraseLocalAccount: build.action((_account, id, { session }) => session.localAccounts.erase(id)),
}));
