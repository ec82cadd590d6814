import { awaitWrite, WRITE_TIMEOUT_MS } from './await-write';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a write that the server never confirms fails as unavailable', async () => {
  const failure = awaitWrite(new Promise(() => undefined)).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'unavailable' });
});

test('a write that the rules refuse fails as forbidden', async () => {
  const refusal = Object.assign(new Error('Missing permissions'), { code: 'permission-denied' });

  await expect(awaitWrite(Promise.reject(refusal))).rejects.toMatchObject({ code: 'forbidden' });
});
