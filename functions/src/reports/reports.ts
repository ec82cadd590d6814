import { Timestamp } from 'firebase-admin/firestore';
import * as z from 'zod';

import { optionalTimestampSchema, timestampSchema } from '@/domain/field-schemas';

import { getTypedCollection, type TypedCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';

/** `reports/{id}` */
const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  /** The designer of the reported project, or the rep of the reported proposal. */
  authorId: z.string(),
  reason: z.string(),
  details: z.string(),
  /** Starts as `open`. Only the operator reads and edits it. */
  status: z.string().catch('open'),
  createdAt: timestampSchema,
  operatorMailedAt: optionalTimestampSchema,
});
export type Report = z.output<typeof reportSchema>;

export function getReports(context: ServerContext): TypedCollection<Report> {
  return getTypedCollection(context.firestore, 'reports', reportSchema);
}

/** Logs a mail failure instead of rejecting. `purgeExpiredData` sends the mail again. */
export async function mailReport(context: ServerContext, report: Report): Promise<void> {
  const { mailer, config } = context.bindings;
  const lines = [
    `Report: reports/${report.id}`,
    `Reported item: ${report.targetType}s/${report.targetId}`,
    `Its author: users/${report.authorId}`,
    `Reported by: users/${report.reporterId}`,
    '',
    "The reporter's own words:",
    report.details,
  ];
  try {
    await mailer.sendMail({
      to: config.operatorEmail,
      subject: `Reported ${report.targetType}: ${report.reason}`,
      text: lines.join('\n'),
    });
  } catch (error) {
    logFailure('mailReport', error, { reportId: report.id });
    return;
  }
  await getReports(context)
    .doc(report.id)
    .update({ operatorMailedAt: Timestamp.fromMillis(context.clock.now()) });
}
