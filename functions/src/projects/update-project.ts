import { compact, difference } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Category } from '@/domain/catalog';
import { CodedError } from '@/domain/errors';
import { isLiveProposal } from '@/domain/proposal';

import type { ServerContext } from '../core/context';
import { assertOwnedBy } from '../core/ownership';
import { readQuery } from '../core/reads';
import type { StoredProject } from '../core/stored-schemas';
import { defineTransactionCallable } from '../core/transaction-callable';
import { queryProjectProposals } from '../proposals/proposal-queries';
import { getMediaReferences } from './project-media';
import { buildRevision, isStoredRevision, removeDroppedFiles, writeRevision } from './project-writes';

async function assertCategoriesRemovable(
  context: ServerContext,
  transaction: Transaction,
  project: StoredProject,
  removedCategories: readonly Category[],
): Promise<void> {
  if (removedCategories.length === 0) return;
  const query = queryProjectProposals(context, project).where('category', 'in', removedCategories);
  const liveProposal = (await readQuery(query, transaction)).find(isLiveProposal);
  if (liveProposal) {
    throw new CodedError('category-in-use', `The category ${liveProposal.category} has live proposals.`);
  }
}

export const updateProject = defineTransactionCallable('updateProject', 'designer', {
  getReferences: (context, { projectId }) => [
    context.collections.projects.doc(projectId),
    ...getMediaReferences(context, projectId),
  ],
  async execute(context, { transaction, input, caller, afterCommit }, [project, ...mediaDocuments]) {
    const revision = buildRevision(input, caller.userId);
    const storedMedia = compact(mediaDocuments);
    assertOwnedBy(project, 'designerId', caller.userId);
    const { publishedAt, status } = project;
    if (publishedAt === null) throw new CodedError('not-found', `Project ${project.id} is not published.`);
    if (status !== 'open') throw new CodedError('closed', `Project ${project.id} is ${status}.`);
    if (isStoredRevision(revision, project, storedMedia)) return null;

    const removedCategories = difference(project.categories, revision.content.categories);
    await assertCategoriesRemovable(context, transaction, project, removedCategories);
    const times = { publishedAt, editedAt: context.clock.now() };
    writeRevision(context, transaction, revision, storedMedia, times);
    afterCommit(() => removeDroppedFiles(context, revision, storedMedia));
    return null;
  },
});
