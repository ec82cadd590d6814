import { getBlockId } from '@/domain/block';
import type { Project } from '@/domain/project';
import type { User } from '@/domain/user';

import type { ServerContext } from './context';
import { readDocument } from './reads';

/** The server's copy of `isVisibleToRep` in firestore.rules. */
export async function isProjectVisibleToRep(
  context: ServerContext,
  project: Project,
  user: User,
): Promise<boolean> {
  const sharesCategory = project.categories.some((category) => user.categories.includes(category));
  if (user.role !== 'rep' || project.status !== 'open' || !sharesCategory) return false;
  return (
    (await readDocument(context.collections.blocks.doc(getBlockId(project.designerId, user.id)))) === null
  );
}
