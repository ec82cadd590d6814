import { readQuery, countDocuments } from '@/functions/src/core/reads';
import { createDesigner, createRep } from '@/tests/support/server/accounts';
import { applyBlock, applyEdit, createProposalWithStatus } from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal } from '@/tests/support/server/marketplace';
import { getInboxEvents, getProjectProposals, getProposal } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

test("a block hides the rep's proposals on all of the designer's projects", async () => {
  const firstProposal = await createProposal(server);
  const { designer, rep } = firstProposal;
  await createProposal(server, { rep, project: await createOpenProject(server, { designer }) });

  await applyBlock(server, firstProposal);

  expect(await readQuery(server.collections.proposals)).toMatchObject([
    { hiddenByBlock: true },
    { hiddenByBlock: true },
  ]);
});

test("a block leaves the rep's proposals to other designers visible", async () => {
  const proposal = await createProposal(server);
  const otherProposal = await createProposal(server, { rep: proposal.rep });

  await applyBlock(server, proposal);

  expect(await getProposal(server, otherProposal.id)).toMatchObject({ hiddenByBlock: false });
});

test('the block names the rep, for the Blocked Reps screen', async () => {
  await applyBlock(server, await createProposal(server));

  expect(await readQuery(server.collections.blocks)).toMatchObject([
    { repName: 'Park Junho', repCompany: 'Doldam Tile' },
  ]);
});

test('blocking twice keeps one block', async () => {
  const proposal = await createProposal(server);
  await applyBlock(server, proposal);

  await applyBlock(server, proposal);

  expect(await countDocuments(server.collections.blocks)).toBe(1);
});

test('a rep who has sent the designer nothing cannot be blocked', async () => {
  const [designer, rep] = await Promise.all([createDesigner(server), createRep(server)]);

  await expect(applyBlock(server, { designer, rep })).rejects.toHaveProperty('code', 'not-found');
});

test('unblocking restores the proposal with its status', async () => {
  const proposal = await createProposalWithStatus(server, 'liked');
  await applyBlock(server, proposal);

  await applyBlock(server, proposal, false);

  expect(await getProposal(server, proposal.id)).toMatchObject({ hiddenByBlock: false, status: 'liked' });
});

test('an unblocked rep can send again', async () => {
  const proposal = await createProposal(server);
  await applyBlock(server, proposal);
  await applyBlock(server, proposal, false);

  await createProposal(server, { project: proposal.project, rep: proposal.rep });

  expect(await getProjectProposals(server, proposal.project.id)).toHaveLength(2);
});

test("a designer cannot remove another designer's block", async () => {
  const proposal = await createProposal(server);
  await applyBlock(server, proposal);

  await applyBlock(server, { designer: await createDesigner(server), rep: proposal.rep }, false);

  expect(await countDocuments(server.collections.blocks)).toBe(1);
});

test('a proposal stays hidden when the purge of its rep deletes the block', async () => {
  const proposal = await createProposal(server);
  await applyBlock(server, proposal);
  await server.collections.users.doc(proposal.rep.id).delete();

  await applyBlock(server, proposal, false);

  expect(await getProposal(server, proposal.id)).toMatchObject({ hiddenByBlock: true });
});

describe('a project that is edited during a block', () => {
  async function editDuringBlock() {
    const proposal = await createProposal(server);
    await applyBlock(server, proposal);
    await applyEdit(server, proposal.project, { title: 'Confidential flagship' });
    return proposal;
  }

  test('does not show its new title to the rep', async () => {
    const { id } = await editDuringBlock();

    expect(await getProposal(server, id)).toMatchObject({ projectTitle: 'Seongsu café' });
  });

  test('sends the rep no notice', async () => {
    const { rep } = await editDuringBlock();

    expect(await getInboxEvents(server, rep.id)).toEqual([]);
  });

  test('shows its new title once the rep is unblocked', async () => {
    const proposal = await editDuringBlock();

    await applyBlock(server, proposal, false);

    expect(await getProposal(server, proposal.id)).toMatchObject({ projectTitle: 'Confidential flagship' });
  });
});
