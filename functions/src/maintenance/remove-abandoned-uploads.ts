import { posix } from 'node:path';

import { flatMapAsync, groupBy } from 'es-toolkit';
import * as z from 'zod';

import { DAY_MS } from '@/domain/calendar-date';
import { parseStoragePath } from '@/domain/storage-paths';

import type { StoredObject } from '../bindings';
import { getTypedCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/reads';
import { readReferencedPaths } from '../media/referenced-paths';

/** The app uploads the files of a local draft again well before this age. */
const ABANDONED_AGE_MS = 7 * DAY_MS;
/** Within the function's timeout of 9 minutes. */
const MAX_SCAN_DURATION_MS = 6 * 60_000;
const BATCH_SIZE = 500;
const MAX_CONCURRENT_READS = 20;

/** `maintenance/uploadScan` exists between runs when the bucket is too large to scan in one. */
const scanCursorSchema = z.object({ lastPath: z.string() });

/** `paths` share one directory. A path of an unknown form is kept. */
async function findUnreferencedPaths(context: ServerContext, paths: string[]): Promise<string[]> {
  const location = parseStoragePath(paths[0] ?? '');
  if (location === null || location.kind === 'brand') return [];
  const referencedPaths = await readReferencedPaths(context, location);
  return paths.filter((path) => !referencedPaths.has(path));
}

async function removeAbandonedObjects(
  context: ServerContext,
  objects: readonly StoredObject[],
): Promise<void> {
  const oldPaths = objects
    .filter(({ modifiedAt }) => context.clock.now() - modifiedAt >= ABANDONED_AGE_MS)
    .map(({ path }) => path);
  const abandonedPaths = await flatMapAsync(
    Object.values(groupBy(oldPaths, (path) => posix.dirname(path))),
    (paths) => findUnreferencedPaths(context, paths),
    { concurrency: MAX_CONCURRENT_READS },
  );
  await context.bindings.objectStorage.removeObjects(abandonedPaths);
}

/** Removes users' files that no document references. Continues where the previous run stopped. */
export async function removeAbandonedUploads(context: ServerContext): Promise<void> {
  const cursorReference = getTypedCollection(context.firestore, 'maintenance', scanCursorSchema).doc(
    'uploadScan',
  );
  const cursor = await readDocument(cursorReference);
  const deadline = context.clock.now() + MAX_SCAN_DURATION_MS;

  const batch: StoredObject[] = [];
  for await (const object of context.bindings.objectStorage.listObjects('users/', cursor?.lastPath)) {
    batch.push(object);
    if (batch.length < BATCH_SIZE) continue;
    await removeAbandonedObjects(context, batch.splice(0));
    await cursorReference.set({ lastPath: object.path });
    if (context.clock.now() >= deadline) return;
  }
  await removeAbandonedObjects(context, batch);
  await cursorReference.delete();
}
