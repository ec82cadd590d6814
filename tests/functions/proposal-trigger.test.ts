import { handleProposalChange } from '@/functions/src/proposals/handle-proposal-change';
import {
  acceptAsDesigner,
  applyBlock,
  createProposalWithStatus,
  setLike,
  withdrawAsRep,
} from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getInboxEntries, getInboxEvents, getProjectStats } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

test('the designer is told of a new proposal, with the rep as its actor', async () => {
  const { id, designer, rep } = await createProposal(server);

  await handleProposalChange(server, id);

  expect(await getInboxEntries(server, designer.id)).toMatchObject([
    { type: 'new_proposal', refId: id, actorId: rep.id, textParameters: { repCompany: 'Doldam Tile' } },
  ]);
});

test.each([
  ['sent', false],
  ['viewed', true],
] as const)('the entry for a %s proposal has read: %s', async (status, read) => {
  const { id, designer } = await createProposalWithStatus(server, status);

  await handleProposalChange(server, id);

  expect(await getInboxEntries(server, designer.id)).toMatchObject([{ refId: id, read }]);
});

test('withdrawing a proposal marks its inbox entry as read', async () => {
  const proposal = await createProposal(server);
  await handleProposalChange(server, proposal.id);
  await withdrawAsRep(proposal);

  await handleProposalChange(server, proposal.id);

  expect(await getInboxEntries(server, proposal.designer.id)).toMatchObject([{ read: true }]);
});

test('the designer is not told of a proposal that is already withdrawn', async () => {
  const { id, designer } = await createProposalWithStatus(server, 'withdrawn');

  await handleProposalChange(server, id);

  expect(await getInboxEvents(server, designer.id)).toEqual([]);
});

test.each([
  ['sent', []],
  ['viewed', ['viewed']],
  ['liked', ['like', 'viewed']],
  ['accepted', ['accepted', 'viewed']],
] as const)('the rep of a %s proposal gets the notification types %j', async (status, expectedTypes) => {
  const { id, rep } = await createProposalWithStatus(server, status);

  await handleProposalChange(server, id);

  expect((await getInboxEntries(server, rep.id)).map(({ type }) => type).sort()).toEqual(expectedTypes);
});

test('repeated Like and Unlike notifies once', async () => {
  const proposal = await createProposal(server);

  for (const isLiked of [true, false, true]) {
    await setLike(proposal, isLiked);
    await handleProposalChange(server, proposal.id);
  }

  expect(server.sentPushes.filter(({ data }) => data.event === 'proposal_liked')).toHaveLength(1);
});

test('the rep of a replaced proposal is told', async () => {
  const firstProposal = await createProposalWithStatus(server, 'accepted');
  await acceptAsDesigner(await createProposal(server, { project: firstProposal.project }), firstProposal.id);

  await handleProposalChange(server, firstProposal.id);

  expect(await getInboxEvents(server, firstProposal.rep.id)).toContain('acceptance_replaced');
});

test('the counts leave out withdrawn and hidden proposals', async () => {
  const project = await createOpenProject(server, { categories: ['tile', 'paint', 'stone'] });
  const sentProposal = await createProposal(server, { project, category: 'tile' });
  await createProposalWithStatus(server, 'liked', { project, category: 'tile' });
  await createProposalWithStatus(server, 'accepted', { project, category: 'paint' });
  await createProposalWithStatus(server, 'withdrawn', { project, category: 'tile' });
  await applyBlock(
    server,
    await createProposalWithStatus(server, 'accepted', { project, category: 'stone' }),
  );

  await handleProposalChange(server, sentProposal.id);

  expect(await getProjectStats(server, project.id)).toMatchObject({
    proposalCount: 3,
    unreadCount: 1,
    proposalCountByCategory: { tile: 2, paint: 1 },
    acceptedCategories: ['paint'],
  });
});

test('a category leaves the counts with its last proposal', async () => {
  const proposal = await createProposal(server);
  await handleProposalChange(server, proposal.id);
  await withdrawAsRep(proposal);

  await handleProposalChange(server, proposal.id);

  expect((await getProjectStats(server, proposal.project.id))?.proposalCountByCategory).toEqual({});
});

test('a recount does not recreate the counts of a purged project', async () => {
  const { id, project } = await createProposal(server);
  await server.collections.projectStats.doc(project.id).delete();

  await handleProposalChange(server, id);

  expect(await getProjectStats(server, project.id)).toBeNull();
});
