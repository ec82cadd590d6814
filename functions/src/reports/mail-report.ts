import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';
import { readDocument } from '../core/reads';
import { getReports } from './reports';

/** E-mails the operator once. Throws when the mail server fails, so that the trigger is retried. */
export async function mailReport(context: ServerContext, reportId: string): Promise<void> {
  const { mailer, config } = context.bindings;
  const reference = getReports(context).doc(reportId);
  const report = await readDocument(reference);
  if (report?.operatorMailedAt !== null) return;

  try {
    await mailer.sendMail({
      to: config.operatorEmail,
      subject: `Reported ${report.targetType}: ${report.reason}`,
      text: [
        `Report: reports/${reportId}`,
        `Reported item: ${report.targetType}s/${report.targetId}`,
        `Its author: users/${report.authorId}`,
        `Reported by: users/${report.reporterId}`,
        '',
        "The reporter's own words:",
        report.details,
      ].join('\n'),
    });
  } catch (error) {
    logFailure('mailReport', error, { reportId });
    throw new Error(`The operator was not e-mailed about report ${reportId}.`);
  }
  await reference.update({ operatorMailedAt: Timestamp.fromMillis(context.clock.now()) });
}
