import { compact } from 'es-toolkit';

import { brandSchema, getBrandImagePaths } from '@/domain/brand';
import type { MediaRequest } from '@/domain/callables';
import { isLiveProposal } from '@/domain/proposal';
import type { StorageLocation } from '@/domain/storage-paths';
import type { User } from '@/domain/user';

import type { ServerContext } from '../core/context';
import { isProjectVisibleToRep } from '../core/project-visibility';
import { readDocument } from '../core/reads';
import { addThumbnailPaths, readReferencedPaths } from './referenced-paths';

type Location<Kind> = Extract<StorageLocation, { kind: Kind }>;

/** Decides the requests of one caller for the files of one project, proposal or brand. */
export type DirectoryAccess = (request: MediaRequest) => boolean;

const NO_ACCESS: DirectoryAccess = () => false;
const FULL_ACCESS: DirectoryAccess = () => true;

function createReaderAccess(referencedPaths: ReadonlySet<string>): DirectoryAccess {
  return ({ operation, path }) => operation === 'read' && referencedPaths.has(path);
}

/** What others have been shown must not change, so the owner can no longer write a referenced file. */
function createPublisherAccess(referencedPaths: ReadonlySet<string>, canUpload: boolean): DirectoryAccess {
  return ({ operation, path }) => {
    if (operation === 'read') return true;
    return !referencedPaths.has(path) && (operation === 'delete' || canUpload);
  };
}

async function getProjectAccess(
  context: ServerContext,
  user: User,
  location: Location<'project'>,
): Promise<DirectoryAccess> {
  const isOwner = user.role === 'designer' && user.id === location.userId;
  const project = await readDocument(context.collections.projects.doc(location.projectId));
  if (project !== null && project.designerId !== location.userId) return NO_ACCESS;
  if (project === null || project.status === 'draft') return isOwner ? FULL_ACCESS : NO_ACCESS;

  const [referencedPaths, isVisible] = await Promise.all([
    readReferencedPaths(context, location),
    isProjectVisibleToRep(context, project, user),
  ]);
  if (isOwner) return createPublisherAccess(referencedPaths, project.status === 'open');
  return isVisible ? createReaderAccess(referencedPaths) : NO_ACCESS;
}

async function getProposalAccess(
  context: ServerContext,
  user: User,
  location: Location<'proposal'>,
): Promise<DirectoryAccess> {
  const isOwner = user.role === 'rep' && user.id === location.userId;
  const proposal = await readDocument(context.collections.proposals.doc(location.proposalId));
  if (proposal === null) return isOwner ? FULL_ACCESS : NO_ACCESS;
  if (proposal.repId !== location.userId) return NO_ACCESS;

  const referencedPaths = addThumbnailPaths(proposal.imagePaths);
  if (isOwner) return createPublisherAccess(referencedPaths, false);
  return proposal.designerId === user.id && isLiveProposal(proposal)
    ? createReaderAccess(referencedPaths)
    : NO_ACCESS;
}

async function getBrandAccess(
  context: ServerContext,
  { brandId }: Location<'brand'>,
): Promise<DirectoryAccess> {
  const fields = await readDocument(context.firestore.collection('brands').doc(brandId));
  const brand = brandSchema.safeParse({ ...fields, id: brandId }).data;
  if (brand === undefined) return NO_ACCESS;
  return createReaderAccess(new Set(compact([brand.logoPath, ...getBrandImagePaths(brand)])));
}

/** Whoever may read a document may read its files. `user` is `null` before Profile Setup. */
export async function getDirectoryAccess(
  context: ServerContext,
  user: User | null,
  location: StorageLocation,
): Promise<DirectoryAccess> {
  if (location.kind === 'brand') return getBrandAccess(context, location);
  if (user === null) return NO_ACCESS;
  return location.kind === 'project'
    ? getProjectAccess(context, user, location)
    : getProposalAccess(context, user, location);
}
