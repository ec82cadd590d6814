import type { CallableInput } from '@/domain/callables';
import { CodedError } from '@/domain/errors';
import type { User } from '@/domain/user';

import { defineCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { hashText } from '../core/hash-text';
import { assertOwnedBy } from '../core/ownership';
import { isProjectVisibleToRep } from '../core/project-visibility';
import { incrementDailyCount } from '../core/rate-limits';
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
  return context.firestore.runTransaction(async (transaction) => {
    const [existingReport] = await readDocuments(transaction, [reportReference]);
    if (existingReport !== null) return false;
    await incrementDailyCount(context, transaction, 'report', report.reporterId);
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
