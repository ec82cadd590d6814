import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

import type { UploadOptions } from 'expo-file-system';

import { LOCAL_BUCKET } from '@/dev/storage/local-bucket';
import { createS3ObjectStorage } from '@/functions/src/release/s3-object-storage';
import { createHttpMediaStore } from '@/services/http-media-store';
import { describeMediaStoreContract } from '@/tests/support/contracts/media-store';

const storage = createS3ObjectStorage(LOCAL_BUCKET);

/** Stands in for the native `File.upload`, over a real socket that it can destroy after half of `content`. */
async function sendFile(content: Buffer, url: string, options: UploadOptions, shouldDisconnect: boolean) {
  const totalBytes = content.length;
  const halfBytes = Math.floor(totalBytes / 2);
  const upload = request(url, {
    method: options.httpMethod,
    headers: { ...options.headers, 'Content-Length': totalBytes },
  });
  upload.write(content.subarray(0, halfBytes), () => {
    options.onProgress?.({ bytesSent: halfBytes, totalBytes });
    if (shouldDisconnect) upload.destroy();
    else
      upload.end(content.subarray(halfBytes), () =>
        options.onProgress?.({ bytesSent: totalBytes, totalBytes }),
      );
  });
  const [response] = (await once(upload, 'response')) as [IncomingMessage];
  return { status: response.statusCode ?? 0, body: await text(response), headers: {} };
}

describeMediaStoreContract('HTTP on SeaweedFS', () => {
  let localContent: Buffer;
  let shouldDisconnect = false;
  return {
    store: createHttpMediaStore({
      signMediaUrls: async ({ requests }) => ({
        urls: await Promise.all(requests.map((mediaRequest) => storage.signUrl(mediaRequest, 600))),
        expiresInSeconds: 600,
      }),
      openFile: () => ({
        size: localContent.length,
        upload: (url, options = {}) =>
          sendFile(localContent, url, options, shouldDisconnect).finally(() => (shouldDisconnect = false)),
      }),
    }),
    writeLocalFile(content) {
      localContent = content;
      return Promise.resolve('file:///picked');
    },
    async downloadFile(url) {
      const response = await fetch(url);
      return response.status === 404 ? null : Buffer.from(await response.arrayBuffer());
    },
    interruptNextUpload: () => (shouldDisconnect = true),
  };
});
