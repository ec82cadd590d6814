import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { buildUser, createRep, type RepOptions } from '@/tests/support/server/accounts';
import { applyBlock, applyEdit } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getInboxEntries, getInboxEvents } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

async function publishAndRoute(options?: Parameters<typeof createOpenProject>[1]) {
  const project = await createOpenProject(server, options);
  await handleProjectChange(server, project.id);
  return project;
}

function getPushes(userId: string) {
  return server.sentPushes.filter(({ data }) => data.userId === userId);
}

test("a matching rep in the project's region gets a priority push", async () => {
  const rep = await createRep(server, { categories: ['tile', 'stone'], regions: ['busan', 'seoul'] });

  const project = await publishAndRoute({ categories: ['paint', 'tile'], region: 'seoul' });

  expect(getPushes(rep.id)).toMatchObject([
    { priority: 'high', channel: 'priority', data: { event: 'project_published', refId: project.id } },
  ]);
});

test("a matching rep in the project's region gets an inbox entry", async () => {
  const rep = await createRep(server);

  const project = await publishAndRoute();

  expect(await getInboxEntries(server, rep.id)).toMatchObject([
    { type: 'new_project', refId: project.id, read: false },
  ]);
});

test.each<[string, RepOptions]>([
  ['in another region', { regions: ['jeju'] }],
  ['of another category', { categories: ['flooring'] }],
  ['whose account is being deleted', { deletionRequestedAt: 1 }],
])('a rep %s gets no inbox entry', async (_, profile) => {
  const rep = await createRep(server, profile);

  await publishAndRoute();

  expect(await getInboxEvents(server, rep.id)).toEqual([]);
});

test('a blocked rep gets no inbox entry', async () => {
  const proposal = await createProposal(server);
  await applyBlock(server, proposal);

  await publishAndRoute({ designer: proposal.designer });

  expect(await getInboxEvents(server, proposal.rep.id)).toEqual([]);
});

test('the designer is told how many unblocked reps of any region match', async () => {
  const blockedProposal = await createProposal(server);
  await applyBlock(server, blockedProposal);
  await createRep(server, { regions: ['seoul'] });
  await createRep(server, { regions: ['jeju'] });
  await createRep(server, { categories: ['paint'] });

  const { designer } = await publishAndRoute({ designer: blockedProposal.designer, title: 'Bakery' });

  expect(getPushes(designer.id)).toMatchObject([{ body: 'Bakery reached 2 reps.', priority: 'normal' }]);
});

test("one rep's malformed profile does not stop the others' notifications", async () => {
  const [malformedRep, rep] = await Promise.all([createRep(server), createRep(server)]);
  await server.firestore.doc(`users/${malformedRep.id}`).update({ notifPrefs: 'none', language: 3 });

  await publishAndRoute();

  expect(await getInboxEvents(server, rep.id)).toEqual(['project_published']);
});

test('more reps than fit in a batch each get one push', async () => {
  const batch = server.firestore.batch();
  for (let index = 0; index < 600; index++) {
    batch.create(server.collections.users.doc(`rep-${index}`), buildUser(`rep-${index}`, { role: 'rep' }));
  }
  await batch.commit();

  await publishAndRoute();

  const tokens = server.sentPushes.filter(({ priority }) => priority === 'high').map(({ token }) => token);
  expect([tokens.length, new Set(tokens).size]).toEqual([600, 600]);
});

test('an edit notifies the reps of an added category', async () => {
  const paintRep = await createRep(server, { categories: ['paint'] });
  const project = await publishAndRoute({ categories: ['tile'] });

  await applyEdit(server, project, { categories: ['tile', 'paint'] });

  expect(await getInboxEvents(server, paintRep.id)).toEqual(['project_published']);
});

test('an edit does not notify a rep a second time', async () => {
  const tileRep = await createRep(server, { categories: ['tile'] });
  const project = await publishAndRoute({ categories: ['tile'] });
  server.advanceClock(60_000);

  await applyEdit(server, project, { categories: ['tile', 'paint'] });

  expect(getPushes(tileRep.id)).toHaveLength(1);
});

test('an edit that keeps the region and categories routes to nobody', async () => {
  const project = await publishAndRoute();
  const laterRep = await createRep(server);

  await applyEdit(server, project, { title: 'Corrected title' });

  expect(await getInboxEvents(server, laterRep.id)).toEqual([]);
});
