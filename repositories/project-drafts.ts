import { isEqual, range } from 'es-toolkit';
import {
  doc,
  runTransaction,
  serverTimestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { listFilePaths } from '@/domain/attachment';
import { getDraftMedia, isExpectedVersion, toProjectVersion, type ProjectDraft } from '@/domain/draft';
import { CodedError } from '@/domain/errors';
import { getMediaId, projectMediaSchema, summarizeMedia, type ProjectMedia } from '@/domain/media';
import { projectSchema, type Project, type ProjectContent } from '@/domain/project';
import type { FirebaseClient } from '@/services/firebase/client';
import { withCodedError } from '@/services/firebase/errors';
import { parseDocument } from '@/services/subscriptions/firestore-sources';

function getMediaReference(firestore: Firestore, projectId: string, order: number): DocumentReference {
  return doc(firestore, 'media', getMediaId(projectId, order));
}

async function readProject(
  firestore: Firestore,
  transaction: Transaction,
  projectId: string,
): Promise<{ project: Project | null; media: ProjectMedia[] }> {
  const project = parseDocument(await transaction.get(doc(firestore, 'projects', projectId)), projectSchema);
  const snapshots = await Promise.all(
    range(project?.mediaCount ?? 0).map((order) =>
      transaction.get(getMediaReference(firestore, projectId, order)),
    ),
  );
  return {
    project,
    media: snapshots.flatMap((snapshot) => parseDocument(snapshot, projectMediaSchema) ?? []),
  };
}

/**
 * Writes `content` and the files of `draft`, unless the project was published, changed or deleted elsewhere.
 * A transaction fails offline, where a plain write would wait in a queue and overwrite whatever it finds later.
 */
export function saveProjectDraft(
  { firestore }: FirebaseClient,
  designerId: string,
  draft: ProjectDraft,
  content: ProjectContent,
): Promise<'saved' | 'conflict'> {
  const projectId = draft.id;
  const media = getDraftMedia(draft);
  return withCodedError(
    runTransaction(firestore, async (transaction) => {
      const stored = await readProject(firestore, transaction, projectId);
      const storedVersion = stored.project && toProjectVersion(stored.project, stored.media);
      if (isEqual(storedVersion, toProjectVersion(content, media))) return 'saved';
      const isPublished = stored.project !== null && stored.project.status !== 'draft';
      if (isPublished || !isExpectedVersion(draft, storedVersion)) return 'conflict';

      transaction.set(doc(firestore, 'projects', projectId), {
        ...content,
        ...summarizeMedia(media),
        designerId,
        status: 'draft',
        publishedAt: null,
        closedAt: null,
        updatedAt: serverTimestamp(),
      });
      for (const [order, item] of media.entries()) {
        transaction.set(getMediaReference(firestore, projectId, order), {
          ...item,
          projectId,
          designerId,
          order,
        });
      }
      for (const { order } of stored.media.filter((item) => item.order >= media.length)) {
        transaction.delete(getMediaReference(firestore, projectId, order));
      }
      return 'saved';
    }),
  );
}

/** Deletes a draft, if it exists, with its media documents. Resolves to the paths of the files that they referenced. */
export function deleteProjectDraft({ firestore }: FirebaseClient, projectId: string): Promise<string[]> {
  return withCodedError(
    runTransaction(firestore, async (transaction) => {
      const { project, media } = await readProject(firestore, transaction, projectId);
      if (project !== null && project.status !== 'draft') {
        throw new CodedError('already-published', `Project ${projectId} is ${project.status}, not a draft.`);
      }
      transaction.delete(doc(firestore, 'projects', projectId));
      for (const { order } of media) transaction.delete(getMediaReference(firestore, projectId, order));
      return media.flatMap(listFilePaths);
    }),
  );
}
