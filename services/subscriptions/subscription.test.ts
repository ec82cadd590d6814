import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';
import * as z from 'zod';

import { Mirror } from './mirror';
import type { SourceObserver } from './source';
import { CACHE_GRACE_PERIOD_MS, Subscription } from './subscription';

/** The test's source never uses it, so it opens no connection. */
const firestore = getFirestore(initializeApp({ projectId: 'demo-unused' }, 'subscription-test'));
const schema = z.array(z.string());

function createSubscription() {
  const mirror = new Mirror('user', () => false);
  const stopListener = jest.fn();
  const observers: SourceObserver<string[]>[] = [];
  const listen = (_context: unknown, observer: SourceObserver<string[]>) => {
    observers.push(observer);
    return stopListener;
  };
  const subscription = new Subscription({ key: 'list', schema, listen }, { firestore, mirror });
  return { subscription, mirror, observers, stopListener };
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('two consumers share one listener', () => {
  const { subscription, observers } = createSubscription();

  subscription.acquire();
  subscription.acquire();

  expect(observers).toHaveLength(1);
});

test('the listener stops with its last consumer', () => {
  const { subscription, stopListener } = createSubscription();
  const release = subscription.acquire();

  release();

  expect(stopListener).toHaveBeenCalledTimes(1);
});

test('the mirrored copy is shown before the server answers', async () => {
  const { subscription, mirror } = createSubscription();
  mirror.write('list', { data: ['saved'], savedAt: 1 });

  subscription.acquire();
  await jest.advanceTimersByTimeAsync(0);

  expect(subscription.store.getState()).toMatchObject({ data: ['saved'], isFresh: false });
});

test('a lasting cache answer keeps the data and marks the server unreachable', () => {
  const { subscription, observers } = createSubscription();
  subscription.acquire();
  observers[0]?.onData(['live']);

  observers[0]?.onCacheSnapshot();
  jest.advanceTimersByTime(CACHE_GRACE_PERIOD_MS);

  expect(subscription.store.getState()).toMatchObject({ data: ['live'], isUnreachable: true });
});

test('a cache answer that the server follows up is not an offline state', () => {
  const { subscription, observers } = createSubscription();
  subscription.acquire();

  observers[0]?.onCacheSnapshot();
  observers[0]?.onData(['live']);
  jest.advanceTimersByTime(CACHE_GRACE_PERIOD_MS);

  expect(subscription.store.getState().isUnreachable).toBe(false);
});

test('a listener error keeps the last data', () => {
  const { subscription, observers } = createSubscription();
  subscription.acquire();
  observers[0]?.onData(['live']);

  observers[0]?.onError({ code: 'unavailable' });

  expect(subscription.store.getState()).toMatchObject({ data: ['live'], errorCode: 'unavailable' });
});

test('each failure doubles the delay before the next listener', () => {
  const { subscription, observers } = createSubscription();
  subscription.acquire();

  const delays = [0, 1, 2].map((index) => {
    const failedAt = Date.now();
    observers[index]?.onError({ code: 'unavailable' });
    jest.advanceTimersToNextTimer();
    return Date.now() - failedAt;
  });

  expect(delays).toEqual([1000, 2000, 4000]);
});

test('permission-denied removes the data and its mirrored copy', async () => {
  const { subscription, observers, mirror } = createSubscription();
  subscription.acquire();
  observers[0]?.onData(['live']);

  observers[0]?.onError({ code: 'permission-denied' });

  expect(subscription.store.getState()).toMatchObject({ data: undefined, errorCode: 'forbidden' });
  expect(await mirror.read('list', schema)).toBeNull();
});
