import { compact } from 'es-toolkit';

import { CodedError } from '@/domain/errors';

import { assertOwnedBy } from '../core/ownership';
import { getDailyCountReference, incrementDailyCount } from '../core/rate-limits';
import { defineTransactionCallable } from '../core/transaction-callable';
import { countProposals } from '../proposals/project-stats';
import { getMediaReferences } from './project-media';
import { buildRevision, isStoredRevision, removeDroppedFiles, writeRevision } from './project-writes';

/** Opens a project, with or without a stored draft. `handleProjectChange` then notifies the reps. */
export const publishProject = defineTransactionCallable('publishProject', 'designer', {
  getReferences: (context, { projectId }) => [
    context.collections.projects.doc(projectId),
    ...getMediaReferences(context, projectId),
  ],
  getPrefetchReferences: (context, _input, designerId) => [
    getDailyCountReference(context, 'publish', designerId),
  ],
  async execute(context, request, [project, ...mediaDocuments]) {
    const { transaction, input, caller, afterCommit } = request;
    const { projectId } = input;
    const designerId = caller.userId;
    const revision = buildRevision(input, designerId);
    const storedMedia = compact(mediaDocuments);
    if (project !== null) assertOwnedBy(project, 'designerId', designerId);
    if (project !== null && project.status !== 'draft') {
      const isRetry = project.status === 'open' && isStoredRevision(revision, project, storedMedia);
      if (isRetry) return null;
      throw new CodedError('already-published', `Project ${projectId} is already ${project.status}.`);
    }

    await incrementDailyCount(context, request, 'publish', designerId);
    transaction.set(context.collections.projectStats.doc(projectId), {
      ...countProposals([]),
      id: projectId,
      designerId,
      routedAudience: null,
      acceptedProposalIds: {},
    });
    const times = { publishedAt: context.clock.now(), editedAt: null };
    writeRevision(context, transaction, revision, storedMedia, times);
    afterCommit(() => removeDroppedFiles(context, revision, storedMedia));
    return null;
  },
});
