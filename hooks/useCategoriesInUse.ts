import { CATEGORIES, type Category } from '@/domain/catalog';
import { createProjectStatsSource } from '@/repositories/project-stats';

import { useSubscription } from './useSubscription';

/** The categories of an open project that have live proposals, and so cannot be removed. */
export function useCategoriesInUse(projectId: string | null): Category[] {
  const { data: stats } = useSubscription(projectId === null ? null : createProjectStatsSource(projectId));
  return CATEGORIES.filter((category) => (stats?.proposalCountByCategory[category] ?? 0) > 0);
}
