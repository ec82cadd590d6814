import type { ProjectMedia } from '@/domain/media';
import type { Project } from '@/domain/project';

import { combineLoadables, type Loadable } from './loadable';
import { useProject } from './useProject';
import { useProjectMedia } from './useProjectMedia';

export interface StoredProject {
  project: Project;
  media: ProjectMedia[];
}

/** One of the designer's projects with its media, or `null` when the server has no such project. */
export function useStoredProject(projectId: string): Loadable<StoredProject | null> {
  const project = useProject(projectId);
  const media = useProjectMedia(projectId);
  return combineLoadables(
    [project, media],
    project.data && media.data && { project: project.data, media: media.data },
  );
}
