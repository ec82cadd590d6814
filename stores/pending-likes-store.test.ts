import { createPendingLikesStore, SNAPSHOT_GRACE_PERIOD_MS } from './pending-likes-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSaveLike() {
  return jest.fn((_isLiked: boolean) => Promise.resolve());
}

test('a Like shows before its request is answered', () => {
  const store = createPendingLikesStore();

  void store.setLike('proposal', true, () => new Promise(() => undefined));

  expect(store.getState()).toEqual({ proposal: true });
});

test('a failed Like is dropped', async () => {
  const store = createPendingLikesStore();

  const request = store.setLike('proposal', true, () => Promise.reject(new Error('refused')));

  await expect(request).rejects.toThrow('refused');
  expect(store.getState()).toEqual({});
});

test.each([
  [
    [true, false],
    [true, false],
  ],
  [[true, false, true], [true]],
  [
    [true, false, true, false],
    [true, false],
  ],
])('the rapid taps %j send %j', async (taps, expectedRequests) => {
  const store = createPendingLikesStore();
  const saveLike = createSaveLike();

  await Promise.all(taps.map((isLiked) => store.setLike('proposal', isLiked, saveLike)));

  expect(saveLike.mock.calls.flat()).toEqual(expectedRequests);
});

test('a saved Like is replaced by the server’s value after the grace period', async () => {
  const store = createPendingLikesStore();
  await store.setLike('proposal', true, createSaveLike());

  jest.advanceTimersByTime(SNAPSHOT_GRACE_PERIOD_MS);

  expect(store.getState()).toEqual({});
});

test('the grace period of an earlier tap does not drop a later one', async () => {
  const store = createPendingLikesStore();
  await store.setLike('proposal', true, createSaveLike());
  void store.setLike('proposal', false, () => new Promise(() => undefined));

  jest.advanceTimersByTime(SNAPSHOT_GRACE_PERIOD_MS);

  expect(store.getState()).toEqual({ proposal: false });
});
