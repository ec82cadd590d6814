import { compact } from 'es-toolkit';

import { listFilePaths } from '@/domain/attachment';
import { getBlockId } from '@/domain/block';
import { brandSchema, getBrandImagePaths } from '@/domain/brand';
import type { MediaRequest } from '@/domain/callables';
import type { Project } from '@/domain/project';
import { isLiveProposal } from '@/domain/proposal';
import type { StorageLocation } from '@/domain/storage-paths';
import type { User } from '@/domain/user';

import type { ServerContext } from '../core/context';
import { isProjectVisibleToRep } from '../core/project-visibility';
import { readDocuments, type DocumentReader } from '../core/reads';
import { getMediaReferences } from '../projects/project-media';
import { addThumbnailPaths } from './referenced-paths';

type Location<Kind> = Extract<StorageLocation, { kind: Kind }>;

/** The requests of one call share a batching `reader`, so that they share round trips. */
interface AccessContext extends ServerContext {
  reader: DocumentReader;
}

/** A list shows only covers, which need no media document. */
async function isProjectFile(context: AccessContext, project: Project, path: string): Promise<boolean> {
  if (path === project.coverPath) return true;
  const references = getMediaReferences(context, project.id, project.mediaCount);
  const media = compact(await readDocuments(context.reader, references));
  return addThumbnailPaths(media.flatMap(listFilePaths)).has(path);
}

async function canAccessProjectFile(
  context: AccessContext,
  user: User,
  { userId: designerId, projectId }: Location<'project'>,
  { operation, path }: MediaRequest,
): Promise<boolean> {
  const { reader, collections } = context;
  const isOwner = user.role === 'designer' && user.id === designerId;
  // `isProjectVisibleToRep` reads the block, which this prefetches.
  const blockReferences = isOwner ? [] : [collections.blocks.doc(getBlockId(designerId, user.id))];
  const [project] = await readDocuments(reader, [collections.projects.doc(projectId), ...blockReferences]);
  if (project !== null && project.designerId !== designerId) return false;
  if (project === null || project.status === 'draft') return isOwner;

  if (!isOwner) {
    const isVisible = await isProjectVisibleToRep(context, reader, project, user);
    return isVisible && operation === 'read' && isProjectFile(context, project, path);
  }
  if (operation === 'read') return true;
  if (operation === 'upload' && project.status !== 'open') return false;
  return !(await isProjectFile(context, project, path));
}

async function canAccessProposalFile(
  { reader, collections }: AccessContext,
  user: User,
  { userId: repId, proposalId }: Location<'proposal'>,
  { operation, path }: MediaRequest,
): Promise<boolean> {
  const isOwner = user.role === 'rep' && user.id === repId;
  const [proposal] = await readDocuments(reader, [collections.proposals.doc(proposalId)]);
  if (proposal === null) return isOwner;
  if (proposal.repId !== repId) return false;

  const isReferenced = addThumbnailPaths(proposal.imagePaths).has(path);
  if (isOwner) return operation === 'read' || (operation === 'delete' && !isReferenced);
  return proposal.designerId === user.id && isLiveProposal(proposal) && operation === 'read' && isReferenced;
}

async function canAccessBrandFile(
  { reader, firestore }: AccessContext,
  { brandId }: Location<'brand'>,
  { operation, path }: MediaRequest,
): Promise<boolean> {
  const [fields] = await readDocuments(reader, [firestore.collection('brands').doc(brandId)]);
  const brand = brandSchema.safeParse({ ...fields, id: brandId }).data;
  if (brand === undefined) return false;
  return operation === 'read' && [brand.logoPath, ...getBrandImagePaths(brand)].includes(path);
}

/**
 * Whoever may read a document may read its files. What others have been shown must not change, so the owner
 * cannot write a file that a published document references. `user` is `null` before Profile Setup.
 */
export async function canAccessFile(
  context: AccessContext,
  user: User | null,
  location: StorageLocation,
  request: MediaRequest,
): Promise<boolean> {
  if (location.kind === 'brand') return canAccessBrandFile(context, location, request);
  if (user === null) return false;
  return location.kind === 'project'
    ? canAccessProjectFile(context, user, location, request)
    : canAccessProposalFile(context, user, location, request);
}
