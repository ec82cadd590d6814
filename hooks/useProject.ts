import { useCurrentUser } from '@/contexts/SessionContext';
import { isValidId } from '@/domain/field-schemas';
import type { Project } from '@/domain/project';
import { createDesignerProjectsSource, createProjectSource } from '@/repositories/projects';

import { createReadyLoadable, withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/**
 * One of the signed-in designer's projects, or `null` when it is gone. It comes from the list of Home, so it
 * opens at once and offline. A `null` `projectId` stays `loading`, for a project whose id is not known yet.
 */
export function useProject(projectId: string | null): Loadable<Project | null> {
  const projects = useSubscription(createDesignerProjectsSource(useCurrentUser().id));
  const listedProject = projects.data?.find(({ id }) => id === projectId);
  // The list can lag behind a project that was just published, so only the document proves that it is gone.
  const isUnlisted = projects.status !== 'loading' && listedProject === undefined;
  const document = useSubscription(
    isUnlisted && isValidId(projectId) ? createProjectSource(projectId) : null,
  );

  if (projectId !== null && !isValidId(projectId)) return createReadyLoadable(null);
  return listedProject === undefined ? document : withData(projects, listedProject);
}
