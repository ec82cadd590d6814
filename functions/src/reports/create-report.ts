import type { CallableInput } from '@/domain/callables';
import { CodedError } from '@/domain/errors';

import type { ServerContext } from '../core/context';
import { hashText } from '../core/hash-text';
import { assertOwnedBy } from '../core/ownership';
import { isProjectVisibleToRep } from '../core/project-visibility';
import { getDailyCountReference, incrementDailyCount } from '../core/rate-limits';
import { readDocuments } from '../core/reads';
import { defineTransactionCallable, type TransactionRequest } from '../core/transaction-callable';
import { getReports } from './reports';

/** Derived from the content, so that a retry files one report. */
function getReportId(reporterId: string, input: CallableInput<'createReport'>): string {
  return hashText(JSON.stringify([reporterId, input]));
}

/** A designer reports a proposal that they received, even after blocking its rep. A rep reports a project in their feed. */
async function getAuthorId(
  context: ServerContext,
  { reader, input: { targetType, targetId }, caller: { user } }: TransactionRequest<'createReport'>,
): Promise<string> {
  if (targetType === 'proposal') {
    const [proposal] = await readDocuments(reader, [context.collections.proposals.doc(targetId)]);
    assertOwnedBy(proposal, 'designerId', user.id);
    return proposal.repId;
  }
  const [project] = await readDocuments(reader, [context.collections.projects.doc(targetId)]);
  if (project === null || !(await isProjectVisibleToRep(context, reader, project, user))) {
    throw new CodedError('not-found', `Project ${targetId} is not in the feed of user ${user.id}.`);
  }
  return project.designerId;
}

/** Stores the report. `mailReport` then e-mails the operator. */
export const createReport = defineTransactionCallable('createReport', 'any-role', {
  getReferences: (context, input, reporterId) => [getReports(context).doc(getReportId(reporterId, input))],
  getPrefetchReferences: (context, { targetType, targetId }, reporterId) => [
    (targetType === 'project' ? context.collections.projects : context.collections.proposals).doc(targetId),
    getDailyCountReference(context, 'report', reporterId),
  ],
  async execute(context, request, [existingReport]) {
    const { transaction, input, caller } = request;
    const authorId = await getAuthorId(context, request);
    if (existingReport !== null) return null;

    await incrementDailyCount(context, request, 'report', caller.userId);
    const id = getReportId(caller.userId, input);
    transaction.create(getReports(context).doc(id), {
      ...input,
      id,
      reporterId: caller.userId,
      authorId,
      status: 'open',
      createdAt: context.clock.now(),
      operatorMailedAt: null,
    });
    return null;
  },
});
