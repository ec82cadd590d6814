import { notifyUsers } from '@/functions/src/notifications/notify-users';
import { createRep, type RepOptions } from '@/tests/support/server/accounts';
import { getInboxEntries, getInboxEvents, getUser } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

function notifyOfLike(userId: string, productName = 'Terrazzo 600') {
  return notifyUsers(server, [
    { userId, event: 'proposal_liked', refId: 'p1', textParameters: { projectTitle: 'Café', productName } },
  ]);
}

test.each([
  ['en', 'Your proposal was liked'],
  ['ko', '디자이너가 관심을 표시했어요'],
] as const)('a recipient whose language is %s gets the title "%s"', async (language, title) => {
  const rep = await createRep(server, { language });

  await notifyOfLike(rep.id);

  expect(server.sentPushes).toMatchObject([{ title }]);
});

test("users' text stays text in a push", async () => {
  const rep = await createRep(server);

  await notifyOfLike(rep.id, '<b>=1+1 {{projectTitle}} $t(common.ok)');

  expect(server.sentPushes).toMatchObject([
    { body: 'The designer of Café liked <b>=1+1 {{projectTitle}} $t(common.ok).' },
  ]);
});

test.each<[string, RepOptions]>([
  ['has turned the type off', { notifPrefs: { like: false } }],
  ['has no push token', { pushToken: null, pushPlatform: null }],
])('a recipient who %s gets the inbox entry and no push', async (_, profile) => {
  const rep = await createRep(server, profile);

  await notifyOfLike(rep.id);

  expect([await getInboxEvents(server, rep.id), server.sentPushes]).toEqual([['proposal_liked'], []]);
});

test('turning a type on does not push its earlier entries', async () => {
  const rep = await createRep(server, { notifPrefs: { like: false } });
  await notifyOfLike(rep.id);
  await server.collections.users.doc(rep.id).update({ notifPrefs: {} });
  server.advanceClock(60_000);

  await notifyOfLike(rep.id);

  expect(server.sentPushes).toEqual([]);
});

test('a pushed entry records when it was pushed', async () => {
  const rep = await createRep(server);

  await notifyOfLike(rep.id);

  expect((await getInboxEntries(server, rep.id))[0]?.pushedAt).toEqual(expect.any(Number));
});

test('a repeated notice leaves its entry read', async () => {
  const rep = await createRep(server);
  await notifyOfLike(rep.id);
  await server.collections.notifications.doc(`${rep.id}_proposal_liked_p1`).update({ read: true });

  await notifyOfLike(rep.id);

  expect(await getInboxEntries(server, rep.id)).toMatchObject([{ read: true }]);
});

test('two concurrent runs send one push', async () => {
  const rep = await createRep(server);

  await Promise.all([notifyOfLike(rep.id), notifyOfLike(rep.id)]);

  expect(server.sentPushes).toHaveLength(1);
});

test('an account that is being deleted gets no entry', async () => {
  const rep = await createRep(server, { deletionRequestedAt: 1 });

  await notifyOfLike(rep.id);

  expect(await getInboxEvents(server, rep.id)).toEqual([]);
});

test('a token that the gateway reports as dead is removed', async () => {
  const rep = await createRep(server, { pushToken: 'dead-token' });
  jest.spyOn(server.bindings.pushSender, 'sendBatch').mockResolvedValue({ deadTokens: ['dead-token'] });

  await notifyOfLike(rep.id);

  expect(await getUser(server, rep.id)).toMatchObject({ pushToken: null });
});
