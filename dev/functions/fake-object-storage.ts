import { Readable } from 'node:stream';

import type { MediaRequest } from '@/domain/callables';
import type { ObjectStorage } from '@/functions/src/bindings';

export interface FakeObjectStorage extends ObjectStorage {
  /** The modification time of each stored path, in epoch milliseconds. */
  objects: Map<string, number>;
  signedRequests: MediaRequest[];
  removedPaths: string[];
}

/** Records calls and holds no bytes. In development, the app keeps its files on the device. */
export function createFakeObjectStorage(): FakeObjectStorage {
  const objects = new Map<string, number>();
  const signedRequests: MediaRequest[] = [];
  const removedPaths: string[] = [];
  return {
    objects,
    signedRequests,
    removedPaths,
    signUrl(request) {
      signedRequests.push(request);
      return Promise.resolve(`fake-storage://${request.operation}/${request.path}`);
    },
    listObjects(prefix, startAfter = '') {
      const matches = [...objects]
        .filter(([path]) => path.startsWith(prefix) && path > startAfter)
        .sort(([left], [right]) => (left < right ? -1 : 1));
      return Readable.from(matches.map(([path, modifiedAt]) => ({ path, modifiedAt })));
    },
    removeObjects(paths) {
      for (const path of paths) objects.delete(path);
      removedPaths.push(...paths);
      return Promise.resolve();
    },
  };
}
