import { getBlockId } from '@/domain/block';
import type { Project } from '@/domain/project';
import type { User } from '@/domain/user';

import type { ServerContext } from './context';
import { readDocuments, type DocumentReader } from './reads';

export function sharesCategory(rep: Pick<User, 'categories'>, project: Pick<Project, 'categories'>): boolean {
  return project.categories.some((category) => rep.categories.includes(category));
}

/** The server's copy of `isVisibleToRep` in firestore.rules. */
export async function isProjectVisibleToRep(
  context: ServerContext,
  reader: DocumentReader,
  project: Project,
  user: User,
): Promise<boolean> {
  if (user.role !== 'rep' || project.status !== 'open' || !sharesCategory(user, project)) return false;
  const blockReference = context.collections.blocks.doc(getBlockId(project.designerId, user.id));
  const [block] = await readDocuments(reader, [blockReference]);
  return block === null;
}
