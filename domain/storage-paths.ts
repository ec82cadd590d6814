export type StorageLocation =
  | { kind: 'project'; userId: string; projectId: string }
  | { kind: 'proposal'; userId: string; proposalId: string }
  | { kind: 'brand'; brandId: string };

/** A document id that is safe inside a Firestore path and a storage path. */
export const ID_PATTERN = '[A-Za-z0-9][A-Za-z0-9_-]{0,127}';
const FILE_ID_PATTERN = '[A-Za-z0-9][A-Za-z0-9_.-]{0,127}';
const USER_FILE_PATH = new RegExp(
  `^users/(${ID_PATTERN})/(projects|proposals)/(${ID_PATTERN})/${FILE_ID_PATTERN}$`,
);
const BRAND_FILE_PATH = new RegExp(`^brands/(${ID_PATTERN})/${FILE_ID_PATTERN}$`);

export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getProjectPrefix(designerId: string, projectId: string): string {
  return `${getUserPrefix(designerId)}projects/${projectId}/`;
}

export function getProposalPrefix(repId: string, proposalId: string): string {
  return `${getUserPrefix(repId)}proposals/${proposalId}/`;
}

/** Every project and proposal image `{id}.jpg` has a thumbnail `{id}.thumb.jpg` beside it. */
export function getThumbnailPath(imagePath: string): string {
  return imagePath.replace(/(?:\.thumb)?\.jpg$/, '.thumb.jpg');
}

/** Reverses `getThumbnailPath`. */
export function getFullImagePath(thumbnailPath: string): string {
  return thumbnailPath.replace(/\.thumb\.jpg$/, '.jpg');
}

/** Returns the document that owns `path`, or `null` when `path` is not a well-formed storage path. */
export function parseStoragePath(path: string): StorageLocation | null {
  const [, brandId] = BRAND_FILE_PATH.exec(path) ?? [];
  if (brandId !== undefined) return { kind: 'brand', brandId };

  const [, userId, collectionName, documentId] = USER_FILE_PATH.exec(path) ?? [];
  if (userId === undefined || documentId === undefined) return null;
  return collectionName === 'projects'
    ? { kind: 'project', userId, projectId: documentId }
    : { kind: 'proposal', userId, proposalId: documentId };
}

export function isPathUnderPrefix(path: string, prefix: string): boolean {
  return path.startsWith(prefix) && parseStoragePath(path) !== null;
}
