import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import type { ClosedStatus, StoredProject } from '../core/stored-schemas';

/** Closes `project` and takes it out of the feed. A project that is closed keeps its `closedAt`. */
export function writeClosure(
  context: ServerContext,
  transaction: Transaction,
  project: StoredProject,
  status: ClosedStatus,
): StoredProject {
  const closedAt = project.closedAt ?? context.clock.now();
  transaction.update(context.collections.projects.doc(project.id), {
    status,
    closedStatus: status,
    closedAt: Timestamp.fromMillis(closedAt),
    updatedAt: Timestamp.fromMillis(closedAt),
  });
  transaction.delete(context.collections.feedIndex.doc(project.id));
  return { ...project, status, closedStatus: status, closedAt };
}

/**
 * Completes a closure that the operator typed in the console, and reverts any other typed status.
 * Returns the project as it then is, or `null` when it is deleted.
 */
export function reconcileProjectStatus(
  context: ServerContext,
  projectId: string,
): Promise<StoredProject | null> {
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(context.collections.projects.doc(projectId));
    const project = snapshot.data();
    if (project === undefined) {
      transaction.delete(context.collections.feedIndex.doc(projectId));
      return null;
    }

    const { status } = project;
    if ((status === 'completed' || status === 'cancelled') && project.closedStatus === null) {
      return writeClosure(context, transaction, project, status);
    }
    if (snapshot.get('status') !== status) transaction.update(snapshot.ref, { status });
    return project;
  });
}
