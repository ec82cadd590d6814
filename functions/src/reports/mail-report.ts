import type { ServerContext } from '../core/context';
import { readDocument } from '../core/reads';
import { mailOperator } from '../mail/mail-operator';
import { getReports } from './reports';

/** E-mails the operator once about a report. */
export async function mailReport(context: ServerContext, reportId: string): Promise<void> {
  const reference = getReports(context).doc(reportId);
  const report = await readDocument(reference);
  if (report?.operatorMailedAt !== null) return;

  await mailOperator(context, reference, {
    operation: 'mailReport',
    documentType: 'report',
    subject: `Reported ${report.targetType}: ${report.reason}`,
    lines: [
      `Report: reports/${reportId}`,
      `Reported item: ${report.targetType}s/${report.targetId}`,
      `Its author: users/${report.authorId}`,
      `Reported by: users/${report.reporterId}`,
      '',
      "The reporter's own words:",
      report.details,
    ],
  });
}
