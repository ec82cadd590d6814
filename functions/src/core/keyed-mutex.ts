import { Mutex } from 'es-toolkit';

export interface KeyedMutex {
  /** Runs `task` once every earlier task with the same `key` has settled. */
  runExclusive: <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;
}

export function createKeyedMutex(): KeyedMutex {
  const mutexesByKey = new Map<string, Mutex>();
  return {
    async runExclusive(key, task) {
      const mutex = mutexesByKey.get(key) ?? new Mutex();
      mutexesByKey.set(key, mutex);
      await mutex.acquire();
      try {
        return await task();
      } finally {
        mutex.release();
        if (!mutex.isLocked) mutexesByKey.delete(key);
      }
    },
  };
}
