import { range } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';

import { LIMITS } from '@/domain/limits';
import { getMediaId, type ProjectMedia } from '@/domain/media';

import type { ServerContext } from '../core/context';

/** By default every id that the rules allow, because the `mediaCount` of a draft comes from the client. */
export function getMediaReferences(
  context: ServerContext,
  projectId: string,
  mediaCount: number = LIMITS.projectMediaCount,
): DocumentReference<ProjectMedia>[] {
  return range(mediaCount).map((order) => context.collections.media.doc(getMediaId(projectId, order)));
}
