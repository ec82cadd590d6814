import { collection, query, where } from 'firebase/firestore';

import { projectMediaSchema, type ProjectMedia } from '@/domain/media';
import type { User } from '@/domain/user';
import { createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

/** A designer also filters by owner, which the rules allow even before the project exists. */
export function createProjectMediaSource(
  projectId: string,
  reader: Pick<User, 'id' | 'role'>,
): Source<ProjectMedia[]> {
  const ownerFilters = reader.role === 'designer' ? [where('designerId', '==', reader.id)] : [];
  return createQuerySource(`media?project=${projectId}`, projectMediaSchema, (firestore) =>
    query(collection(firestore, 'media'), where('projectId', '==', projectId), ...ownerFilters),
  );
}
