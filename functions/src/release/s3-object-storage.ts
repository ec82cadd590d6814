import { AwsClient } from 'aws4fetch';
import { forEachAsync } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';

import type { ObjectStorage } from '../bindings';
import { readResponseText } from './read-response';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const MAX_CONCURRENT_REMOVALS = 16;
const HTTP_METHODS = { read: 'GET', upload: 'PUT', delete: 'DELETE' } as const;

const listingParser = new XMLParser({ parseTagValue: false, isArray: (tagName) => tagName === 'Contents' });
const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string(), LastModified: z.iso.datetime() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

export interface S3Options {
  /** Path style (`https://host/bucket`) or virtual-host style (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Works with any server that speaks the S3 protocol. */
export function createS3ObjectStorage({ bucketUrl, ...credentials }: S3Options): ObjectStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: RETRY_COUNT });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  function getObjectUrl(path: string): string {
    return `${baseUrl}/${path.split('/').map(encodeURIComponent).join('/')}`;
  }

  async function sendRequest(method: string, url: string): Promise<string> {
    const response = await client.fetch(url, { method, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    return readResponseText('The storage server', response);
  }

  return {
    async signUrl(request, expiresInSeconds) {
      const signedRequest = await client.sign(
        `${getObjectUrl(request.path)}?X-Amz-Expires=${expiresInSeconds}`,
        {
          method: HTTP_METHODS[request.operation],
          headers:
            request.operation === 'upload'
              ? { 'Content-Type': request.mime, 'Content-Length': String(request.byteLength) }
              : {},
          // Without `allHeaders`, the signature leaves out the type and the length.
          aws: { signQuery: true, allHeaders: true },
        },
      );
      return signedRequest.url;
    },

    async *listObjects(prefix, startAfter) {
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      if (startAfter !== undefined) query.set('start-after', startAfter);
      for (;;) {
        const xml = await sendRequest('GET', `${baseUrl}?${query.toString()}`);
        const { Contents, NextContinuationToken } = listingSchema.parse(
          listingParser.parse(xml),
        ).ListBucketResult;
        yield* Contents.map(({ Key, LastModified }) => ({ path: Key, modifiedAt: Date.parse(LastModified) }));
        if (!NextContinuationToken) return;
        query.set('continuation-token', NextContinuationToken);
      }
    },

    async removeObjects(paths) {
      await forEachAsync(
        paths,
        async (path) => {
          await sendRequest('DELETE', getObjectUrl(path));
        },
        { concurrency: MAX_CONCURRENT_REMOVALS },
      );
    },
  };
}
