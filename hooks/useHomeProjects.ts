import { orderBy } from 'es-toolkit';

import type { ProjectWithStats } from '@/domain/project';

import { withData, type Loadable } from './loadable';
import { useDesignerProjects } from './useDesignerProjects';
import { useLocalProjectDrafts, type LocalProjectDraft } from './useLocalProjectDrafts';

export type HomeItem =
  | { type: 'published' | 'syncedDraft'; project: ProjectWithStats }
  | { type: 'localDraft'; project: LocalProjectDraft };

function isClosed(item: HomeItem): boolean {
  return item.type === 'published' && item.project.status !== 'open';
}

/** A local draft replaces the server's draft of the same id, but never a published project. */
function mergeHomeItems(
  projects: readonly ProjectWithStats[],
  localDrafts: readonly LocalProjectDraft[],
): HomeItem[] {
  const itemsById = new Map<string, HomeItem>(
    projects.map((project) => [
      project.id,
      { type: project.status === 'draft' ? 'syncedDraft' : 'published', project },
    ]),
  );
  for (const project of localDrafts) {
    if (itemsById.get(project.id)?.type !== 'published')
      itemsById.set(project.id, { type: 'localDraft', project });
  }
  return orderBy([...itemsById.values()], [isClosed, ({ project }) => project.updatedAt], ['asc', 'desc']);
}

/** The cards of Home: open projects and drafts, most recently changed first, and then closed projects. */
export function useHomeProjects(): Loadable<HomeItem[]> {
  const projects = useDesignerProjects();
  const localDrafts = useLocalProjectDrafts();
  const items = mergeHomeItems(projects.data ?? [], localDrafts);

  // Drafts on this phone stay reachable when the server's list cannot be had.
  if (projects.status === 'error' && items.length > 0) return { ...projects, status: 'ready', data: items };
  return withData(projects, items);
}
