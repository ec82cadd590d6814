import { CodedError } from '@/domain/errors';

import { defineTransactionCallable } from '../core/transaction-callable';
import type { ServerContext } from '../core/context';
import { assertOwnedBy } from '../core/ownership';
import { readDocuments } from '../core/reads';
import { handleProjectChange } from './handle-project-change';
import { writeClosure } from './project-status';

/** `handleProjectChange` then pays the refunds and tells the reps. */
export const closeProject = defineTransactionCallable('closeProject', 'designer', {
  getReferences: ({ collections }, { projectId }) => [collections.projects.doc(projectId)],
  execute(context, { transaction, input, caller }, [project]) {
    assertOwnedBy(project, 'designerId', caller.userId);
    if (project.status === 'draft')
      throw new CodedError('not-found', `Project ${project.id} is not published.`);
    if (project.status === input.status) return null;
    if (project.status !== 'open')
      throw new CodedError('closed', `Project ${project.id} is ${project.status}.`);

    writeClosure(context, transaction, project, input.status);
    return null;
  },
});

/**
 * Cancels the project if it is open, and resolves when every effect of its closure is complete, refunds
 * included. An account purge calls it for each published project before deleting it.
 */
export async function cancelProjectWithRefunds(context: ServerContext, projectId: string): Promise<void> {
  await context.firestore.runTransaction(async (transaction) => {
    const [project] = await readDocuments(transaction, [context.collections.projects.doc(projectId)]);
    if (project?.status === 'open') writeClosure(context, transaction, project, 'cancelled');
  });
  await handleProjectChange(context, projectId);
}
