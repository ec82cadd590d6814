import { useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import { getBlocksVersion, isProjectVisibleToRep } from '@/domain/feed';
import { isValidId } from '@/domain/field-schemas';
import { joinProjectStats, type ProjectWithStats } from '@/domain/project';
import { createBlocksSource } from '@/repositories/blocks';
import { createProjectStatsSource } from '@/repositories/project-stats';
import { createProjectSource } from '@/repositories/projects';

import { createReadyLoadable, withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** While `hasStats` is false, the counts are unknown and read as zero. */
export type RepProject = ProjectWithStats & { hasStats: boolean };

/** A project as a rep may see it. The data is `null` when it is closed, missing, or hidden by a block. */
export function useRepProject(projectId: string | null): Loadable<RepProject | null> {
  const rep = useCurrentUser();
  const isIdValid = projectId !== null && isValidId(projectId);
  const project = useSubscription(isIdValid ? createProjectSource(projectId) : null);
  const stats = useSubscription(isIdValid ? createProjectStatsSource(projectId) : null);
  const { data: blocks } = useSubscription(createBlocksSource(rep));

  // Firestore does not evaluate an open listener again when a block appears, and a refused one has ended.
  const blocksVersion = blocks && getBlocksVersion(blocks);
  const listenedVersionRef = useRef(blocksVersion);
  const restartListeners = useEffectEvent(() => {
    project.retry();
    stats.retry();
  });
  useEffect(() => {
    if (listenedVersionRef.current !== undefined && listenedVersionRef.current !== blocksVersion)
      restartListeners();
    listenedVersionRef.current = blocksVersion;
  }, [blocksVersion]);

  const visibleProject = useMemo(
    () =>
      project.data && isProjectVisibleToRep(project.data, rep, blocks ?? [])
        ? { ...joinProjectStats(project.data, stats.data), hasStats: Boolean(stats.data) }
        : null,
    [project.data, stats.data, rep, blocks],
  );

  const isRefused = project.status === 'error' && project.errorCode === 'forbidden';
  if (!isIdValid || isRefused) return createReadyLoadable(null);
  return withData(project, visibleProject);
}
