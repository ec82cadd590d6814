import { isEqual, pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { listFilePaths } from '@/domain/attachment';
import type { CallableInput } from '@/domain/callables';
import { containsContactDetails } from '@/domain/contact-details';
import { getMediaId, summarizeMedia, type ProjectMedia } from '@/domain/media';
import { draftContentSchema, type ProjectContent } from '@/domain/project';
import { getProjectPrefix } from '@/domain/storage-paths';

import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log-failure';
import { assertPathsUnderPrefix } from '../core/ownership';
import type { StoredProject } from '../core/stored-schemas';

/** What `publishProject` and `updateProject` store. */
export interface ProjectRevision {
  projectId: string;
  designerId: string;
  content: ProjectContent;
  media: ProjectMedia[];
}

/** Refuses paths of another project, and drops what reps must not see or cannot quote for. */
export function buildRevision(
  { projectId, content, media }: CallableInput<'publishProject'>,
  designerId: string,
): ProjectRevision {
  assertPathsUnderPrefix(media.flatMap(listFilePaths), getProjectPrefix(designerId, projectId));
  return {
    projectId,
    designerId,
    content: { ...content, quantityRequirements: pick(content.quantityRequirements, content.categories) },
    media: media.map((item, order) => ({
      ...item,
      fileName: containsContactDetails(item.fileName ?? '') ? null : item.fileName,
      id: getMediaId(projectId, order),
      projectId,
      designerId,
      order,
    })),
  };
}

export function isStoredRevision(
  revision: ProjectRevision,
  project: StoredProject,
  storedMedia: readonly ProjectMedia[],
): boolean {
  const storedContent = pick(project, draftContentSchema.keyof().options);
  return isEqual(storedContent, revision.content) && isEqual(storedMedia, revision.media);
}

/** Writes an open project together with its feed index entry, and replaces `storedMedia`. */
export function writeRevision(
  context: ServerContext,
  transaction: Transaction,
  { projectId, designerId, content, media }: ProjectRevision,
  storedMedia: readonly ProjectMedia[],
  times: { publishedAt: number; editedAt: number | null },
): void {
  const { collections } = context;
  const { region, categories } = content;
  if (region === null) throw new Error(`Project ${projectId} passed validation without a region.`);

  const updatedAt = times.editedAt ?? times.publishedAt;
  transaction.set(collections.projects.doc(projectId), {
    ...content,
    ...summarizeMedia(media),
    ...times,
    id: projectId,
    designerId,
    status: 'open',
    closedStatus: null,
    closedAt: null,
    updatedAt,
  });
  transaction.set(collections.feedIndex.doc(projectId), {
    id: projectId,
    categories,
    region,
    publishedAt: times.publishedAt,
    updatedAt,
  });
  for (const item of media) transaction.set(collections.media.doc(item.id), item);
  for (const item of storedMedia) {
    if (item.order >= media.length) transaction.delete(collections.media.doc(item.id));
  }
}

/** A failure is only logged, because `purgeExpiredData` removes files that no document refers to. */
export async function removeDroppedFiles(
  context: ServerContext,
  { projectId, designerId, media }: ProjectRevision,
  previousMedia: readonly ProjectMedia[],
): Promise<void> {
  const keptPaths = media.flatMap(listFilePaths);
  const ownPreviousMedia = previousMedia.filter((item) => item.designerId === designerId);
  const droppedPaths = ownPreviousMedia.flatMap(listFilePaths).filter((path) => !keptPaths.includes(path));
  if (droppedPaths.length === 0) return;
  try {
    await context.bindings.objectStorage.removeObjects(droppedPaths);
  } catch (error) {
    logFailure('removeDroppedFiles', error, { projectId, pathCount: droppedPaths.length });
  }
}
