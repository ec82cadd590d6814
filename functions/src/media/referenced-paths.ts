import * as z from 'zod';

import { getThumbnailPath, type StorageLocation } from '@/domain/storage-paths';

import type { ServerContext } from '../core/context';
import { readDocument, readQuery } from '../core/reads';

type UserFileLocation = Exclude<StorageLocation, { kind: 'brand' }>;

// Only the paths are parsed, so that a document with another malformed field still protects its files.
const mediaPathsSchema = z.object({ storagePath: z.string(), thumbnailPath: z.string().nullable() });
const proposalPathsSchema = z.object({ imagePaths: z.array(z.string()) });

async function readDocumentPaths(
  { firestore }: ServerContext,
  location: UserFileLocation,
): Promise<string[]> {
  if (location.kind === 'proposal') {
    const proposal = await readDocument(firestore.collection('proposals').doc(location.proposalId));
    return proposal === null ? [] : proposalPathsSchema.parse(proposal).imagePaths;
  }
  const media = await readQuery(firestore.collection('media').where('projectId', '==', location.projectId));
  return media
    .map((item) => mediaPathsSchema.parse(item))
    .flatMap(({ storagePath, thumbnailPath }) => [storagePath, thumbnailPath ?? storagePath]);
}

export function addThumbnailPaths(paths: readonly string[]): Set<string> {
  return new Set([...paths, ...paths.map(getThumbnailPath)]);
}

/** The files that the project or proposal at `location` shows, with their thumbnails. */
export async function readReferencedPaths(
  context: ServerContext,
  location: UserFileLocation,
): Promise<Set<string>> {
  return addThumbnailPaths(await readDocumentPaths(context, location));
}
