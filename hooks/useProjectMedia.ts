import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import type { ProjectMedia } from '@/domain/media';
import { createProjectMediaSource } from '@/repositories/media';

import { withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

export function useProjectMedia(projectId: string): Loadable<ProjectMedia[]> {
  const media = useSubscription(createProjectMediaSource(projectId, useCurrentUser()));
  const orderedMedia = useMemo(() => media.data && sortBy(media.data, ['order']), [media.data]);
  return withData(media, orderedMedia);
}
