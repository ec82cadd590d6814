import { CodedError } from '@/domain/errors';

import { assertAccountActive, defineCallable } from '../core/callable';
import { assertOwnedBy } from '../core/ownership';
import { incrementDailyCount } from '../core/rate-limits';
import { readDocuments } from '../core/reads';
import { countProposals } from '../proposals/project-stats';
import {
  buildRevision,
  isStoredRevision,
  readProjectMedia,
  removeDroppedFiles,
  writeRevision,
} from './project-writes';

/** Opens a project, with or without a stored draft. `handleProjectChange` then notifies the reps. */
export const publishProject = defineCallable('publishProject', 'designer', async (context, input, caller) => {
  const { users, projects, projectStats } = context.collections;
  const { projectId } = input;
  const designerId = caller.userId;
  const revision = buildRevision(input, designerId);
  const now = context.clock.now();

  const previousMedia = await context.firestore.runTransaction(async (transaction) => {
    const [[designer, project], storedMedia] = await Promise.all([
      readDocuments(transaction, [users.doc(designerId), projects.doc(projectId)]),
      readProjectMedia(context, transaction, projectId),
    ]);
    assertAccountActive(designer);
    if (project !== null) assertOwnedBy(project, 'designerId', designerId);
    if (project !== null && project.status !== 'draft') {
      const isRetry = project.status === 'open' && isStoredRevision(revision, project, storedMedia);
      if (isRetry) return storedMedia;
      throw new CodedError('already-published', `Project ${projectId} is already ${project.status}.`);
    }

    await incrementDailyCount(context, transaction, 'publish', designerId);
    transaction.set(projectStats.doc(projectId), {
      ...countProposals([]),
      id: projectId,
      designerId,
      routedAudience: null,
      acceptedProposalIds: {},
    });
    writeRevision(context, transaction, revision, storedMedia, { publishedAt: now, editedAt: null });
    return storedMedia;
  });

  await removeDroppedFiles(context, revision, previousMedia);
  return null;
});
