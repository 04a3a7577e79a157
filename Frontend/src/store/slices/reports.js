import { areaSlice } from '../areaSlice.js';

export const { useSendReportMutation, useWaitingReportsQuery } = areaSlice(({ live, action }) => ({
  sendReport: action(({ reports }, report) => reports.send(report)),
  waitingReports: live(['reports'], ({ reports }) => reports.describeWaiting()),
}));
