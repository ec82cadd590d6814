import { CodedError } from '@/domain/errors';
import { isPathUnderPrefix } from '@/domain/storage-paths';

/** Refuses a missing `document`, and one whose `ownerField` is not `userId`. */
export function assertOwnedBy<Model extends { id: string }>(
  document: Model | null,
  ownerField: keyof Model & ('designerId' | 'repId'),
  userId: string,
): asserts document is Model {
  if (document === null) throw new CodedError('not-found', 'The document does not exist.');
  if (document[ownerField] !== userId) {
    throw new CodedError('forbidden', `The ${ownerField} of document ${document.id} is not ${userId}.`);
  }
}

export function assertPathsUnderPrefix(paths: readonly string[], prefix: string): void {
  const foreignPath = paths.find((path) => !isPathUnderPrefix(path, prefix));
  if (foreignPath !== undefined) {
    throw new CodedError('forbidden', `The path ${foreignPath} is outside the prefix ${prefix}.`);
  }
}
