import { collection, query, where } from 'firebase/firestore';

import { projectStatsSchema, type ProjectStats } from '@/domain/project';
import { createDocumentSource, createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export function createProjectStatsSource(projectId: string): Source<ProjectStats | null> {
  return createDocumentSource(`projectStats/${projectId}`, projectStatsSchema);
}

export function createDesignerStatsSource(designerId: string): Source<ProjectStats[]> {
  return createQuerySource('projectStats?mine', projectStatsSchema, (firestore) =>
    query(collection(firestore, 'projectStats'), where('designerId', '==', designerId)),
  );
}
