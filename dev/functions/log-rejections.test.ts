import { captureErrorLogs } from '@/tests/support/server/error-logs';

import { logRejections } from './log-rejections';

type Trigger = (event: object) => Promise<void>;

afterEach(() => jest.restoreAllMocks());

test('a rejection is logged with the function name instead of reaching the emulator', async () => {
  const logs = captureErrorLogs();
  const error = new Error('NOT_FOUND');
  const trigger = logRejections(() => Promise.reject(error), 'mailReport') as Trigger;

  await trigger({});

  expect(logs).toEqual([['mailReport rejected. Production would retry it.', error]]);
});

test('the function receives its event', async () => {
  const handler = jest.fn();
  const trigger = logRejections(handler, 'mailReport') as Trigger;

  await trigger({ id: 'event-1' });

  expect(handler).toHaveBeenCalledWith({ id: 'event-1' });
});
