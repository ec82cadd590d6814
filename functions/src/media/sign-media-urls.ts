import { memoize } from 'es-toolkit';

import type { MediaRequest } from '@/domain/callables';
import { parseStoragePath, type StorageLocation } from '@/domain/storage-paths';
import { getUploadType } from '@/domain/upload-types';

import { defineCallable } from '../core/callable';
import { getDirectoryAccess } from './directory-access';

/** Short, because a signed URL cannot be revoked. A transfer only has to start within this time. */
const URL_LIFETIME_SECONDS = 600;

function isWithinUploadLimits(request: MediaRequest, location: StorageLocation): boolean {
  if (request.operation !== 'upload') return true;
  const uploadType = getUploadType(request.path);
  if (request.mime !== uploadType?.mime || request.byteLength > uploadType.maxByteLength) return false;
  return request.mime === 'image/jpeg' || location.kind === 'project';
}

export const signMediaUrls = defineCallable(
  'signMediaUrls',
  'signed-in',
  async (context, { requests }, { user }) => {
    const getAccess = memoize((location: StorageLocation) => getDirectoryAccess(context, user, location), {
      getCacheKey: (location) => JSON.stringify(location),
    });

    async function signRequest(request: MediaRequest): Promise<string | null> {
      const location = parseStoragePath(request.path);
      if (location === null || !isWithinUploadLimits(request, location)) return null;
      const isAllowed = await getAccess(location);
      return isAllowed(request)
        ? context.bindings.objectStorage.signUrl(request, URL_LIFETIME_SECONDS)
        : null;
    }

    return { urls: await Promise.all(requests.map(signRequest)), expiresInSeconds: URL_LIFETIME_SECONDS };
  },
);
