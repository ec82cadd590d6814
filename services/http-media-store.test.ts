import { range } from 'es-toolkit';
import type { UploadOptions } from 'expo-file-system';

import type { CallableInput } from '@/domain/callables';
import { CodedError } from '@/domain/errors';

import { createHttpMediaStore } from './http-media-store';

const PREFIX = 'users/designer/projects/cafe';
const IMAGE_PATH = `${PREFIX}/image.jpg`;
const REFUSED_PATH = `${PREFIX}/refused.jpg`;

function createStore({ byteLength = 400, statuses = [200] } = {}) {
  const signMediaUrls = jest.fn(({ requests }: CallableInput<'signMediaUrls'>) =>
    Promise.resolve({
      urls: requests.map(({ path }) => (path === REFUSED_PATH ? null : `signed:${path}`)),
      expiresInSeconds: 600,
    }),
  );
  const upload = (_url: string, options?: UploadOptions) => {
    options?.onProgress?.({ bytesSent: 100, totalBytes: byteLength });
    return Promise.resolve({ status: statuses.shift() ?? 0, body: '', headers: {} });
  };
  const store = createHttpMediaStore({ signMediaUrls, openFile: () => ({ size: byteLength, upload }) });
  return { store, signMediaUrls };
}

afterEach(() => jest.restoreAllMocks());

test('getUrl signs the requests of one tick in batches of at most 50', async () => {
  const { store, signMediaUrls } = createStore();

  await Promise.all(range(60).map((index) => store.getUrl(`${PREFIX}/${index}.jpg`)));

  expect(signMediaUrls.mock.calls.map(([{ requests }]) => requests.length)).toEqual([50, 10]);
});

test.each([
  { elapsedSeconds: 539, expectedCallCount: 1 },
  { elapsedSeconds: 540, expectedCallCount: 2 },
])(
  'getUrl has signed $expectedCallCount time(s) when called again after $elapsedSeconds of 600 seconds',
  async ({ elapsedSeconds, expectedCallCount }) => {
    const { store, signMediaUrls } = createStore();
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    await store.getUrl(IMAGE_PATH);
    now.mockReturnValue(elapsedSeconds * 1000);

    await store.getUrl(IMAGE_PATH);

    expect(signMediaUrls).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test.each([
  { path: REFUSED_PATH, code: 'forbidden' },
  { path: '../image.jpg', code: 'invalid-input' },
])('getUrl rejects $path with $code without failing the rest of its batch', async ({ path, code }) => {
  const { store } = createStore();

  const results = await Promise.allSettled([store.getUrl(path), store.getUrl(IMAGE_PATH)]);

  expect(results).toMatchObject([{ reason: { code } }, { value: `signed:${IMAGE_PATH}` }]);
});

test('getUrl does not cache a failure', async () => {
  const { store, signMediaUrls } = createStore();
  signMediaUrls.mockRejectedValueOnce(new CodedError('unavailable', 'Offline.'));
  await expect(store.getUrl(IMAGE_PATH)).rejects.toThrow('Offline.');

  expect(await store.getUrl(IMAGE_PATH)).toBe(`signed:${IMAGE_PATH}`);
});

test('upload reports its progress as a fraction', async () => {
  const onProgress = jest.fn();

  await createStore({ byteLength: 400 }).store.upload('file:///image.jpg', IMAGE_PATH, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('upload succeeds after two transient server errors', async () => {
  const { store } = createStore({ statuses: [500, 503, 200] });

  await expect(store.upload('file:///image.jpg', IMAGE_PATH)).resolves.toBeUndefined();
});

test.each([{ statuses: [403, 200] }, { statuses: [503, 503, 503, 200] }])(
  'upload stops retrying before the 200 of $statuses',
  async ({ statuses }) => {
    const { store } = createStore({ statuses: [...statuses] });

    await expect(store.upload('file:///image.jpg', IMAGE_PATH)).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);

test.each([0, 20_971_521])('upload rejects a PDF of %d bytes and names the limit', async (byteLength) => {
  const { store } = createStore({ byteLength });

  await expect(store.upload('file:///plan.pdf', `${PREFIX}/plan.pdf`)).rejects.toThrow('1 to 20971520 bytes');
});
