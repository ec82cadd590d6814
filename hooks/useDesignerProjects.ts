import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import { joinProjectStats, type ProjectWithStats } from '@/domain/project';
import { createDesignerStatsSource } from '@/repositories/project-stats';
import { createDesignerProjectsSource } from '@/repositories/projects';

import { combineLoadables, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** Every project of the signed-in designer that the server holds, with its proposal counts. */
export function useDesignerProjects(): Loadable<ProjectWithStats[]> {
  const designerId = useCurrentUser().id;
  const projects = useSubscription(createDesignerProjectsSource(designerId));
  const stats = useSubscription(createDesignerStatsSource(designerId));

  const projectsWithStats = useMemo(() => {
    const statsById = keyBy(stats.data ?? [], ({ id }) => id);
    return projects.data?.map((project) => joinProjectStats(project, statsById[project.id]));
  }, [projects.data, stats.data]);

  return combineLoadables([projects, stats], projectsWithStats);
}
