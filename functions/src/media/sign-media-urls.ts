import type { MediaRequest } from '@/domain/callables';
import { parseStoragePath, type StorageLocation } from '@/domain/storage-paths';
import { getUploadType } from '@/domain/upload-types';

import { defineCallable } from '../core/callable';
import { createBatchingReader } from '../core/reads';
import { canAccessFile } from './file-access';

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
    const accessContext = { ...context, reader: createBatchingReader(context.firestore) };

    async function signRequest(request: MediaRequest): Promise<string | null> {
      const location = parseStoragePath(request.path);
      if (location === null || !isWithinUploadLimits(request, location)) return null;
      const isAllowed = await canAccessFile(accessContext, user, location, request);
      return isAllowed ? context.bindings.objectStorage.signUrl(request, URL_LIFETIME_SECONDS) : null;
    }

    return { urls: await Promise.all(requests.map(signRequest)), expiresInSeconds: URL_LIFETIME_SECONDS };
  },
);
