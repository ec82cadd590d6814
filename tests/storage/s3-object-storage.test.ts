import { randomUUID } from 'node:crypto';

import { retry } from 'es-toolkit';

import { LOCAL_BUCKET } from '@/dev/storage/local-bucket';
import { createS3ObjectStorage } from '@/functions/src/release/s3-object-storage';
import { describeObjectStorageContract } from '@/tests/support/contracts/object-storage';

const CONTENT = 'image';
const storage = createS3ObjectStorage(LOCAL_BUCKET);

function createPath() {
  return `users/designer/projects/cafe/${randomUUID()}.jpg`;
}

function signUpload(path: string) {
  return storage.signUrl({ operation: 'upload', path, mime: 'image/jpeg', byteLength: CONTENT.length }, 600);
}

function sendUpload(url: string, { body = CONTENT, mime = 'image/jpeg' } = {}) {
  return fetch(url, { method: 'PUT', body, headers: { 'Content-Type': mime } });
}

/** Retries twice, as the app does: a fresh SeaweedFS sometimes answers its first concurrent uploads with 500. */
async function putObject(path: string) {
  const url = await signUpload(path);
  await retry(async () => expect((await sendUpload(url)).status).toBe(200), { retries: 2 });
}

async function createObject() {
  const path = createPath();
  await putObject(path);
  return { path, readUrl: await storage.signUrl({ operation: 'read', path }, 600) };
}

describeObjectStorageContract('S3 on SeaweedFS', { storage, putObject });

test.each([
  ['more bytes', { body: `${CONTENT}!` }],
  ['another type', { mime: 'text/html' }],
])('an upload URL refuses %s than it was signed for', async (_title, upload) => {
  expect((await sendUpload(await signUpload(createPath()), upload)).status).toBe(403);
});

test('a read URL serves the file with its signed type', async () => {
  const { readUrl } = await createObject();

  expect((await fetch(readUrl)).headers.get('Content-Type')).toBe('image/jpeg');
});

test.each(['PUT', 'DELETE'])('a read URL refuses %s', async (method) => {
  const { readUrl } = await createObject();

  expect((await fetch(readUrl, { method })).status).toBe(403);
});

test('a read URL refuses another path', async () => {
  const [signed, other] = await Promise.all([createObject(), createObject()]);

  expect((await fetch(signed.readUrl.replace(signed.path, other.path))).status).toBe(403);
});

test('an expired read URL is refused', async () => {
  const { path } = await createObject();
  jest.useFakeTimers({ now: Date.now() - 601_000, advanceTimers: true });
  const expiredUrl = await storage.signUrl({ operation: 'read', path }, 600);
  jest.useRealTimers();

  expect((await fetch(expiredUrl)).status).toBe(403);
});

test('the bucket refuses an unsigned read', async () => {
  const { path } = await createObject();

  expect((await fetch(`${LOCAL_BUCKET.bucketUrl}/${path}`)).status).toBe(403);
});

test('removeObjects rejects with the status when the key is wrong', async () => {
  const misconfiguredStorage = createS3ObjectStorage({ ...LOCAL_BUCKET, secretAccessKey: 'wrong' });

  await expect(misconfiguredStorage.removeObjects([createPath()])).rejects.toMatchObject({ code: 403 });
});
