import type { CallableInput } from '@/domain/callables';
import { DAY_MS, getSeoulDate } from '@/domain/calendar-date';
import { CodedError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import type { User } from '@/domain/user';

import { defineCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { hashText } from '../core/hash-text';
import { assertOwnedBy } from '../core/ownership';
import { isProjectVisibleToRep } from '../core/project-visibility';
import { getRateLimitCollection } from '../core/rate-limits';
import { readDocument, readDocuments } from '../core/reads';
import { getReports, mailReport, type Report } from './reports';

/** A designer reports a proposal that they received, even after blocking its rep. A rep reports a project in their feed. */
async function getAuthorId(
  context: ServerContext,
  { targetType, targetId }: CallableInput<'createReport'>,
  reporter: User,
): Promise<string> {
  if (targetType === 'proposal') {
    const proposal = await readDocument(context.collections.proposals.doc(targetId));
    assertOwnedBy(proposal, 'designerId', reporter.id);
    return proposal.repId;
  }
  const project = await readDocument(context.collections.projects.doc(targetId));
  if (project === null || !(await isProjectVisibleToRep(context, project, reporter))) {
    throw new CodedError('not-found', `Project ${targetId} is not in the feed of user ${reporter.id}.`);
  }
  return project.designerId;
}

/** Resolves to `false` when the same report exists. */
function storeReport(context: ServerContext, report: Report): Promise<boolean> {
  const reportReference = getReports(context).doc(report.id);
  const limitReference = getRateLimitCollection(context).doc(
    `report_${report.reporterId}_${getSeoulDate(report.createdAt)}`,
  );
  return context.firestore.runTransaction(async (transaction) => {
    const [existingReport, rateLimit] = await readDocuments(transaction, [reportReference, limitReference]);
    if (existingReport !== null) return false;
    const count = (rateLimit?.count ?? 0) + 1;
    if (count > LIMITS.reportsPerDay) {
      throw new CodedError('report-limit', `The limit is ${LIMITS.reportsPerDay} reports a day.`);
    }
    transaction.set(limitReference, { count, expiresAt: report.createdAt + DAY_MS });
    transaction.create(reportReference, report);
    return true;
  });
}

export const createReport = defineCallable('createReport', 'any-role', async (context, input, { user }) => {
  const report: Report = {
    ...input,
    // Derived from the content, so that a retry files one report.
    id: hashText(JSON.stringify([user.id, input])),
    reporterId: user.id,
    authorId: await getAuthorId(context, input, user),
    status: 'open',
    createdAt: context.clock.now(),
    operatorMailedAt: null,
  };
  if (await storeReport(context, report)) await mailReport(context, report);
  return null;
});
