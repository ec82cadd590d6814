import DataLoader from 'dataloader';
import type { File } from 'expo-file-system';

import type { CallableInput, CallableOutput, MediaRequest } from '@/domain/callables';
import { CodedError } from '@/domain/errors';
import { LIMITS } from '@/domain/limits';
import { parseStoragePath } from '@/domain/storage-paths';
import { getUploadType } from '@/domain/upload-types';

import type { MediaStore } from './bindings';

/** A cached URL is replaced this long before it expires, which leaves time to start the download. */
const EXPIRY_MARGIN_MS = 60_000;
const SERVER_ERROR_RETRY_COUNT = 2;

export interface HttpMediaStoreOptions {
  signMediaUrls: (input: CallableInput<'signMediaUrls'>) => Promise<CallableOutput<'signMediaUrls'>>;
  openFile: (localUri: string) => Pick<File, 'size' | 'upload'>;
}

interface SignedUrl {
  url: string;
  expiresAt: number;
}

/** Signs the requests of one tick in one call, so that a list of thumbnails costs one round trip. */
function createUrlSigner(
  signMediaUrls: HttpMediaStoreOptions['signMediaUrls'],
): (request: MediaRequest) => Promise<SignedUrl> {
  const loader = new DataLoader<MediaRequest, SignedUrl>(
    async (requests) => {
      const requestedAt = Date.now();
      const { urls, expiresInSeconds } = await signMediaUrls({ requests: [...requests] });
      return urls.map((url) =>
        url === null
          ? new CodedError('forbidden', 'signMediaUrls refused the request.')
          : { url, expiresAt: requestedAt + expiresInSeconds * 1000 },
      );
    },
    { cache: false, maxBatchSize: LIMITS.signedUrlBatchSize },
  );
  return async (request) => {
    // The server refuses a whole batch that holds one malformed path.
    if (parseStoragePath(request.path) === null) {
      throw new CodedError('invalid-input', `path "${request.path}" is not a storage path.`);
    }
    return loader.load(request);
  };
}

/** Repeats `transfer` after a 5xx status, which the S3 protocol defines as transient. */
async function runTransfer(
  transfer: () => Promise<{ status: number }>,
  retryCount = SERVER_ERROR_RETRY_COUNT,
): Promise<void> {
  const { status } = await transfer().catch((error: unknown) => {
    throw new CodedError('unavailable', 'The connection to the storage server failed.', { cause: error });
  });
  if (status >= 500 && retryCount > 0) return runTransfer(transfer, retryCount - 1);
  if (status >= 300) throw new CodedError('unavailable', `The storage server returned status ${status}.`);
}

/** Moves files over short-lived URLs from `signMediaUrls`, so the app holds no storage address or key. */
export function createHttpMediaStore({ signMediaUrls, openFile }: HttpMediaStoreOptions): MediaStore {
  const signUrl = createUrlSigner(signMediaUrls);
  const readUrlsByPath = new Map<string, SignedUrl>();

  return {
    async upload(localUri, path, onProgress) {
      const file = openFile(localUri);
      const uploadType = getUploadType(path);
      if (uploadType === null) {
        throw new CodedError('invalid-input', `path "${path}" must end with .jpg or .pdf.`);
      }
      const { mime, maxByteLength } = uploadType;
      if (file.size === 0 || file.size > maxByteLength) {
        throw new CodedError('invalid-input', `Expected 1 to ${maxByteLength} bytes, received ${file.size}.`);
      }

      const { url } = await signUrl({ operation: 'upload', path, mime, byteLength: file.size });
      await runTransfer(() =>
        file.upload(url, {
          httpMethod: 'PUT',
          headers: { 'Content-Type': mime },
          // An iOS background session waits for a lost connection, long past the expiry of the URL.
          sessionType: 'foreground',
          onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
        }),
      );
    },

    async getUrl(path) {
      const cachedUrl = readUrlsByPath.get(path);
      if (cachedUrl && Date.now() < cachedUrl.expiresAt - EXPIRY_MARGIN_MS) return cachedUrl.url;

      const signedUrl = await signUrl({ operation: 'read', path });
      readUrlsByPath.set(path, signedUrl);
      return signedUrl.url;
    },

    async remove(path) {
      const { url } = await signUrl({ operation: 'delete', path });
      await runTransfer(() => fetch(url, { method: 'DELETE' }));
    },
  };
}
