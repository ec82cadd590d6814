import { difference } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { Category } from '@/domain/catalog';
import { CodedError } from '@/domain/errors';
import { isLiveProposal } from '@/domain/proposal';

import { defineCallable } from '../core/callable';
import type { ServerContext } from '../core/context';
import { assertOwnedBy } from '../core/ownership';
import { readDocuments, readQuery } from '../core/reads';
import type { StoredProject } from '../core/stored-schemas';
import { queryProjectProposals } from '../proposals/proposal-queries';
import {
  buildRevision,
  isStoredRevision,
  readProjectMedia,
  removeDroppedFiles,
  writeRevision,
} from './project-writes';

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

export const updateProject = defineCallable('updateProject', 'designer', async (context, input, caller) => {
  const { projectId } = input;
  const revision = buildRevision(input, caller.userId);

  const previousMedia = await context.firestore.runTransaction(async (transaction) => {
    const [[project], storedMedia] = await Promise.all([
      readDocuments(transaction, [context.collections.projects.doc(projectId)]),
      readProjectMedia(context, transaction, projectId),
    ]);
    assertOwnedBy(project, 'designerId', caller.userId);
    const { publishedAt, status } = project;
    if (publishedAt === null) throw new CodedError('not-found', `Project ${projectId} is not published.`);
    if (status !== 'open') throw new CodedError('closed', `Project ${projectId} is ${status}.`);
    if (isStoredRevision(revision, project, storedMedia)) return storedMedia;

    const removedCategories = difference(project.categories, revision.content.categories);
    await assertCategoriesRemovable(context, transaction, project, removedCategories);
    writeRevision(context, transaction, revision, storedMedia, {
      publishedAt,
      editedAt: context.clock.now(),
    });
    return storedMedia;
  });

  await removeDroppedFiles(context, revision, previousMedia);
  return null;
});
