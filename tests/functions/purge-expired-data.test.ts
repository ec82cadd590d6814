import { range } from 'es-toolkit';

import { DAY_MS, HOUR_MS } from '@/domain/calendar-date';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { requestSignInLink } from '@/functions/src/accounts/request-sign-in-link';
import { countDocuments } from '@/functions/src/core/reads';
import { purgeExpiredData } from '@/functions/src/maintenance/purge-expired-data';
import { createDesigner, createRep } from '@/tests/support/server/accounts';
import { createRecharge } from '@/tests/support/server/arrangements';
import { captureErrorLogs } from '@/tests/support/server/error-logs';
import { buildMediaItem, createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getUser } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

const ABANDONED_PATH = 'users/designer/projects/missing/photo.jpg';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});
afterEach(() => jest.restoreAllMocks());

function storeFiles(paths: string[], ageMs = 30 * DAY_MS) {
  for (const path of paths) server.objectStorage.objects.set(path, Date.now() - ageMs);
}

function countCollection(name: string) {
  return countDocuments(server.firestore.collection(name));
}

describe('documents', () => {
  test.each([
    [1, 1],
    [25, 0],
  ])('a sign-in code of %d hour(s) leaves %d document(s)', async (hourCount, expectedCount) => {
    await requestSignInLink(server, { login: null, data: { email: 'name@example.com', language: 'en' } });
    server.advanceClock(hourCount * HOUR_MS);

    await purgeExpiredData(server);

    expect(await countCollection('signInCodes')).toBe(expectedCount);
  });

  test.each([
    [0, 1],
    [2, 0],
  ])('a publish count of %d day(s) leaves %d document(s)', async (dayCount, expectedCount) => {
    await createOpenProject(server);
    server.advanceClock(dayCount * DAY_MS);

    await purgeExpiredData(server);

    expect(await countCollection('rateLimits')).toBe(expectedCount);
  });

  test('a deletion whose trigger never ran is completed', async () => {
    const designer = await createDesigner(server);
    await designer.call(deleteAccount, {});

    await purgeExpiredData(server);

    expect(await getUser(server, designer.id)).toBeNull();
  });

  test('a recharge request that its trigger could not e-mail is e-mailed once', async () => {
    const { entryId } = await createRecharge(server);

    await purgeExpiredData(server);
    await purgeExpiredData(server);

    expect(server.sentMails.map(({ text }) => text)).toEqual([expect.stringContaining(`ledger/${entryId}`)]);
  });
});

describe('uploads', () => {
  test.each([
    [6.9, []],
    [7, [ABANDONED_PATH]],
  ])('at %d days without a document, the removed paths are %j', async (dayCount, expectedPaths) => {
    storeFiles([ABANDONED_PATH], dayCount * DAY_MS);

    await purgeExpiredData(server);

    expect(server.objectStorage.removedPaths).toEqual(expectedPaths);
  });

  test("of a project's files, only the unreferenced one is removed", async () => {
    await createOpenProject(server, {
      designer: await createDesigner(server, { id: 'designer' }),
      projectId: 'cafe',
    });
    storeFiles(
      ['photo.jpg', 'photo.thumb.jpg', 'dropped.jpg'].map((name) => `users/designer/projects/cafe/${name}`),
    );

    await purgeExpiredData(server);

    expect(server.objectStorage.removedPaths).toEqual(['users/designer/projects/cafe/dropped.jpg']);
  });

  test("of a proposal's files, only the unreferenced one is removed", async () => {
    const rep = await createRep(server, { id: 'rep' });
    await createProposal(server, {
      rep,
      proposalId: 'tile',
      imagePaths: ['users/rep/proposals/tile/image.jpg'],
    });
    storeFiles(
      ['image.jpg', 'image.thumb.jpg', 'dropped.jpg'].map((name) => `users/rep/proposals/tile/${name}`),
    );

    await purgeExpiredData(server);

    expect(server.objectStorage.removedPaths).toEqual(['users/rep/proposals/tile/dropped.jpg']);
  });

  test("a draft's file is kept, even when its media document has a malformed field", async () => {
    const media = { ...buildMediaItem('designer', 'draft'), projectId: 'draft', width: 'wide' };
    await server.firestore.doc('media/draft_0').set(media);
    storeFiles([media.storagePath]);

    await purgeExpiredData(server);

    expect(server.objectStorage.removedPaths).toEqual([]);
  });

  test('brand files and paths of an unknown form are kept', async () => {
    storeFiles(['brands/doldam/logo.jpg', 'users/backup.zip']);

    await purgeExpiredData(server);

    expect(server.objectStorage.removedPaths).toEqual([]);
  });

  test('a scan that runs out of time continues in the next run', async () => {
    storeFiles(
      range(500).map((index) => `users/a/projects/new/${index}.jpg`),
      0,
    );
    storeFiles([ABANDONED_PATH]);
    const { removeObjects } = server.objectStorage;
    jest.spyOn(server.objectStorage, 'removeObjects').mockImplementation((paths) => {
      server.advanceClock(HOUR_MS);
      return removeObjects(paths);
    });

    await purgeExpiredData(server);
    const firstRunPaths = [...server.objectStorage.removedPaths];
    await purgeExpiredData(server);

    expect([firstRunPaths, server.objectStorage.removedPaths]).toEqual([[], [ABANDONED_PATH]]);
  });
});

test('when storage is down, every task is tried, logged without its message, and the run rejects', async () => {
  const designer = await createDesigner(server, { id: 'designer' });
  await designer.call(deleteAccount, {});
  jest.spyOn(server.objectStorage, 'removeObjects').mockRejectedValue(new Error(designer.email));
  const logs = captureErrorLogs();

  await expect(purgeExpiredData(server)).rejects.toThrow('purgeAccount designer, removeAbandonedUploads');

  expect(logs).toEqual([
    ['purgeAccount designer failed', { errorName: 'Error' }],
    ['removeAbandonedUploads failed', { errorName: 'Error' }],
  ]);
});
