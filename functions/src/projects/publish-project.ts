import { DAY_MS, getSeoulDate } from '@/domain/calendar-date';
import { CodedError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';

import { assertAccountActive, defineCallable } from '../core/callable';
import { assertOwnedBy } from '../core/ownership';
import { getRateLimitCollection } from '../core/rate-limits';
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
  const rateLimitReference = getRateLimitCollection(context).doc(
    `publish_${designerId}_${getSeoulDate(now)}`,
  );

  const previousMedia = await context.firestore.runTransaction(async (transaction) => {
    const [[designer, project, rateLimit], storedMedia] = await Promise.all([
      readDocuments(transaction, [users.doc(designerId), projects.doc(projectId), rateLimitReference]),
      readProjectMedia(context, transaction, projectId),
    ]);
    assertAccountActive(designer);
    if (project !== null) assertOwnedBy(project, 'designerId', designerId);
    if (project !== null && project.status !== 'draft') {
      const isRetry = project.status === 'open' && isStoredRevision(revision, project, storedMedia);
      if (isRetry) return storedMedia;
      throw new CodedError('already-published', `Project ${projectId} is already ${project.status}.`);
    }

    const publishCount = rateLimit?.count ?? 0;
    if (publishCount >= LIMITS.publishesPerDay) {
      throw new CodedError('publish-limit', `The limit is ${LIMITS.publishesPerDay} publishes per day.`);
    }
    transaction.set(rateLimitReference, { count: publishCount + 1, expiresAt: now + DAY_MS });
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
