import { REPORT_REASONS } from '@alcove/common/reports.js';
import { readReportNote } from '@alcove/common/text.js';
import { z } from 'zod';
import { typed, uuid } from '../schemas.js';
import { writing } from '../writing.js';

const report = z.object({
  userId: uuid,
  postId: uuid.nullish(),
  reason: z.enum(REPORT_REASONS),
  note: typed(readReportNote, 20_000).nullish(),
});

export default async function reportRoutes(app) {
  const { reports } = app.context.services;

  app.post(
    '/reports',
    { schema: { body: report }, config: { perMinute: 60 } },
    writing((tx, { memberId, body }) => reports.add(tx, memberId, body)),
  );
}
