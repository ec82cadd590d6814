import { intersection } from 'es-toolkit';

import type { ServerContext } from '../core/context';
import { countDocuments, readDocument, readPages, readQuery } from '../core/reads';
import type { StoredProject } from '../core/stored-schemas';
import { notifyUsers, type Notice } from '../notifications/notify-users';
import { getRecipientCollection, readRecipients, type Recipient } from '../notifications/recipients';

const REP_PAGE_SIZE = 1000;

export function sharesCategory(
  rep: Pick<Recipient, 'categories'>,
  project: Pick<StoredProject, 'categories'>,
): boolean {
  return intersection(rep.categories, project.categories).length > 0;
}

/** A query takes one array filter. It filters by region, which leaves fewer reps than category does. */
async function notifyRegionalReps(
  context: ServerContext,
  project: StoredProject,
  blockedRepIds: readonly string[],
): Promise<void> {
  const query = getRecipientCollection(context)
    .where('role', '==', 'rep')
    .where('deletionRequestedAt', '==', null)
    .where('regions', 'array-contains', project.region);

  for await (const page of readPages(query, REP_PAGE_SIZE)) {
    const reps = page
      .map((snapshot) => snapshot.data())
      .filter((rep) => sharesCategory(rep, project) && !blockedRepIds.includes(rep.id));
    const notices = reps.map((rep): Notice => ({
      userId: rep.id,
      event: 'project_published',
      refId: project.id,
      textParameters: { projectTitle: project.title },
    }));
    await notifyUsers(context, notices, reps);
  }
}

/** The number of reps, in any region, whose feed shows `project`. */
async function countReachedReps(
  context: ServerContext,
  project: StoredProject,
  blockedRepIds: readonly string[],
): Promise<number> {
  const [matchingRepCount, blockedReps] = await Promise.all([
    countDocuments(
      context.collections.users
        .where('role', '==', 'rep')
        .where('deletionRequestedAt', '==', null)
        .where('categories', 'array-contains-any', project.categories),
    ),
    readRecipients(context, blockedRepIds),
  ]);
  return matchingRepCount - blockedReps.filter((rep) => sharesCategory(rep, project)).length;
}

/** Notifies the matching reps of an open project, and again only when its region or categories change. */
export async function routeProject(context: ServerContext, project: StoredProject): Promise<void> {
  const { projectStats, blocks } = context.collections;
  const audience = [project.region, ...project.categories.toSorted()].join(',');
  const [stats, designerBlocks] = await Promise.all([
    readDocument(projectStats.doc(project.id)),
    readQuery(blocks.where('designerId', '==', project.designerId)),
  ]);
  if (stats === null || stats.routedAudience === audience) return;

  const blockedRepIds = designerBlocks.map(({ repId }) => repId);
  await notifyRegionalReps(context, project, blockedRepIds);
  const count = await countReachedReps(context, project, blockedRepIds);
  await notifyUsers(context, [
    {
      userId: project.designerId,
      event: 'project_routed',
      refId: project.id,
      textParameters: { projectTitle: project.title, count },
    },
  ]);
  await projectStats.doc(project.id).update({ routedAudience: audience });
}
