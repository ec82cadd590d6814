import { Filter } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { sharesCategory } from '../core/project-visibility';
import { countDocuments, readDocument } from '../core/reads';
import type { StoredProject } from '../core/stored-schemas';
import { notifyUsers, type Notice } from '../notifications/notify-users';
import { readRecipients, readRepPages } from '../notifications/recipients';

/** A query takes one array filter. It filters by region, which leaves fewer reps than category does. */
async function notifyRegionalReps(
  context: ServerContext,
  project: StoredProject,
  blockedRepIds: readonly string[],
): Promise<{ hasPendingPushes: boolean }> {
  const regionFilter = Filter.where('regions', 'array-contains', project.region);
  let hasPendingPushes = false;
  for await (const page of readRepPages(context, regionFilter)) {
    const reps = page.filter((rep) => sharesCategory(rep, project) && !blockedRepIds.includes(rep.id));
    const notices = reps.map((rep): Notice => ({
      userId: rep.id,
      event: 'project_published',
      refId: project.id,
      textParameters: { projectTitle: project.title },
    }));
    const result = await notifyUsers(context, notices, reps);
    hasPendingPushes ||= result.hasPendingPushes;
  }
  return { hasPendingPushes };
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
        .where('categories', 'array-contains-any', project.categories),
    ),
    readRecipients(context, blockedRepIds),
  ]);
  return matchingRepCount - blockedReps.filter((rep) => sharesCategory(rep, project)).length;
}

/** Notifies the matching reps of an open project, and again only when its region or categories change. */
export async function routeProject(
  context: ServerContext,
  project: StoredProject,
  blockedRepIds: readonly string[],
): Promise<void> {
  const statsReference = context.collections.projectStats.doc(project.id);
  const audience = [project.region, ...project.categories.toSorted()].join(',');
  const stats = await readDocument(statsReference);
  if (stats === null || stats.routedAudience === audience) return;

  const repResult = await notifyRegionalReps(context, project, blockedRepIds);
  const count = await countReachedReps(context, project, blockedRepIds);
  const designerResult = await notifyUsers(context, [
    {
      userId: project.designerId,
      event: 'project_routed',
      refId: project.id,
      textParameters: { projectTitle: project.title, count },
    },
  ]);
  // A recorded audience is not routed again, so recording it now would stop a retry from sending these pushes.
  if (repResult.hasPendingPushes || designerResult.hasPendingPushes) return;
  await statsReference.update({ routedAudience: audience });
}
