import { randomUUID } from 'node:crypto';

import { forEachAsync, range } from 'es-toolkit';

import type { ObjectStorage } from '@/functions/src/bindings';

interface ObjectStorageFixture {
  storage: ObjectStorage;
  /** Stores an object as the app's upload would. */
  putObject: (path: string) => Promise<void>;
}

/** What the functions rely on in any `ObjectStorage`. */
export function describeObjectStorageContract(name: string, { storage, putObject }: ObjectStorageFixture) {
  describe(`${name} as an ObjectStorage`, () => {
    let prefix: string;
    beforeEach(() => {
      prefix = `users/${randomUUID()}/`;
    });

    const putObjects = (names: string[]) =>
      forEachAsync(names, (objectName) => putObject(prefix + objectName), { concurrency: 20 });
    const listNames = async (startAfter?: string) =>
      (await Array.fromAsync(storage.listObjects(prefix, startAfter))).map(({ path }) =>
        path.slice(prefix.length),
      );

    test('listObjects yields nothing for an unused prefix', async () => {
      expect(await listNames()).toEqual([]);
    });

    test('listObjects yields the objects of nested directories in path order', async () => {
      await putObjects(['proposals/a/1.jpg', 'projects/b/1.jpg', 'projects/a/1.jpg']);

      expect(await listNames()).toEqual(['projects/a/1.jpg', 'projects/b/1.jpg', 'proposals/a/1.jpg']);
    });

    test('listObjects leaves out a user whose id merely starts the same', async () => {
      await putObject(`${prefix.slice(0, -1)}2/projects/a/1.jpg`);

      expect(await listNames()).toEqual([]);
    });

    test('listObjects begins after startAfter, even when that object is gone', async () => {
      await putObjects(['projects/a/1.jpg', 'projects/b/2.jpg', 'projects/c/1.jpg']);

      expect(await listNames(`${prefix}projects/b/1.jpg`)).toEqual(['projects/b/2.jpg', 'projects/c/1.jpg']);
    });

    test('listObjects yields each object once when there are more than the 1,000 of one S3 page', async () => {
      const names = range(1000, 2010).map((index) => `projects/${index % 7}/${index}.jpg`);
      await putObjects(names);

      expect(await listNames(`${prefix}projects/0/0.jpg`)).toEqual(names.sort());
    });

    test('listObjects gives the time of the upload in epoch milliseconds', async () => {
      const startOfSecond = Math.floor(Date.now() / 1000) * 1000;
      await putObjects(['projects/a/1.jpg']);

      const [object] = await Array.fromAsync(storage.listObjects(prefix));

      expect(object?.modifiedAt).toBeGreaterThanOrEqual(startOfSecond);
      expect(object?.modifiedAt).toBeLessThanOrEqual(Date.now());
    });

    test('removeObjects removes only the given paths, and accepts a missing one', async () => {
      await putObjects(['projects/a/1.jpg', 'projects/a/2.jpg']);

      await storage.removeObjects([`${prefix}projects/a/1.jpg`, `${prefix}projects/a/missing.jpg`]);

      expect(await listNames()).toEqual(['projects/a/2.jpg']);
    });
  });
}
