import { markProposalsViewed } from '@/functions/src/proposals/review-proposal';
import {
  acceptAsDesigner,
  acceptWithOption,
  applyBlock,
  applyClosure,
  applyEdit,
  createProposalWithStatus,
  setLike,
  viewProposal,
  withdrawAsRep,
} from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, type TestProposal } from '@/tests/support/server/marketplace';
import { getProjectProposals, getProposal, getWalletBalance } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const ACTIONS = {
  view: viewProposal,
  like: (proposal: TestProposal) => setLike(proposal, true),
  unlike: (proposal: TestProposal) => setLike(proposal, false),
  accept: (proposal: TestProposal) => acceptAsDesigner(proposal),
  withdraw: withdrawAsRep,
};

describe('transitions', () => {
  test.each([
    ['view', 'sent', 'viewed'],
    ['view', 'viewed', 'viewed'],
    ['view', 'liked', 'liked'],
    ['view', 'accepted', 'accepted'],
    ['view', 'withdrawn', 'withdrawn'],
    ['like', 'sent', 'liked'],
    ['like', 'viewed', 'liked'],
    ['like', 'liked', 'liked'],
    ['like', 'accepted', 'accepted'],
    ['unlike', 'sent', 'sent'],
    ['unlike', 'viewed', 'viewed'],
    ['unlike', 'liked', 'viewed'],
    ['unlike', 'accepted', 'accepted'],
    ['accept', 'sent', 'accepted'],
    ['accept', 'viewed', 'accepted'],
    ['accept', 'liked', 'accepted'],
    ['accept', 'accepted', 'accepted'],
    ['withdraw', 'sent', 'withdrawn'],
    ['withdraw', 'withdrawn', 'withdrawn'],
  ] as const)('%s leaves a %s proposal %s', async (action, status, expectedStatus) => {
    const proposal = await createProposalWithStatus(server, status);

    await ACTIONS[action](proposal);

    expect(await getProposal(server, proposal.id)).toMatchObject({ status: expectedStatus });
  });

  test.each([
    ['like', 'withdrawn', 'proposal-unavailable'],
    ['unlike', 'withdrawn', 'proposal-unavailable'],
    ['accept', 'withdrawn', 'proposal-unavailable'],
    ['withdraw', 'viewed', 'already-viewed'],
    ['withdraw', 'liked', 'already-viewed'],
    ['withdraw', 'accepted', 'already-viewed'],
  ] as const)('%s on a %s proposal is refused with %s', async (action, status, expectedCode) => {
    const proposal = await createProposalWithStatus(server, status);

    await expect(ACTIONS[action](proposal)).rejects.toHaveProperty('code', expectedCode);
  });

  test.each(['like', 'accept'] as const)('%s on a hidden proposal is refused', async (action) => {
    const proposal = await createProposal(server);
    await applyBlock(server, proposal);

    await expect(ACTIONS[action](proposal)).rejects.toHaveProperty('code', 'proposal-unavailable');
  });

  test.each(['view', 'like', 'accept', 'withdraw'] as const)(
    "%s on another user's proposal is refused",
    async (action) => {
      const [{ id }, otherProposal] = await Promise.all([createProposal(server), createProposal(server)]);

      await expect(ACTIONS[action]({ ...otherProposal, id })).rejects.toHaveProperty('code', 'forbidden');
    },
  );

  test.each(['view', 'like', 'accept'] as const)(
    '%s records when a sent proposal was viewed',
    async (action) => {
      const proposal = await createProposal(server);

      await ACTIONS[action](proposal);

      expect((await getProposal(server, proposal.id))?.viewedAt).toEqual(expect.any(Number));
    },
  );
});

test('a comparison marks its sent proposals viewed and skips a withdrawn one', async () => {
  const { id, project, designer } = await createProposal(server, { proposalId: 'a' });
  const withdrawnProposal = await createProposalWithStatus(server, 'withdrawn', { proposalId: 'b', project });

  await designer.call(markProposalsViewed, { proposalIds: [id, withdrawnProposal.id] });

  expect(await getProjectProposals(server, project.id)).toMatchObject([
    { status: 'viewed' },
    { status: 'withdrawn' },
  ]);
});

describe('acceptProposal', () => {
  test('keeps a liked proposal in the Liked filter', async () => {
    const proposal = await createProposalWithStatus(server, 'liked');

    await acceptAsDesigner(proposal);

    expect((await getProposal(server, proposal.id))?.likedAt).toEqual(expect.any(Number));
  });

  test('records the chosen option', async () => {
    const proposal = await createProposal(server, { options: ['Matt', 'Gloss'] });

    await acceptWithOption(proposal, 'Gloss');

    expect(await getProposal(server, proposal.id)).toMatchObject({ acceptedOption: 'Gloss' });
  });

  test('refuses an option that the proposal does not offer', async () => {
    const proposal = await createProposal(server, { options: ['Matt'] });

    await expect(acceptWithOption(proposal, 'Gloss')).rejects.toHaveProperty('code', 'invalid-input');
  });

  test('accepts one proposal in each category', async () => {
    const project = await createOpenProject(server, { categories: ['tile', 'paint'] });
    await createProposalWithStatus(server, 'accepted', { project, category: 'tile' });

    await createProposalWithStatus(server, 'accepted', { project, category: 'paint' });

    expect(await getProjectProposals(server, project.id)).toMatchObject([
      { status: 'accepted' },
      { status: 'accepted' },
    ]);
  });

  test.each([null, 'another-proposal'])(
    'refuses a replacement that confirms %s',
    async (replacedProposalId) => {
      const { project } = await createProposalWithStatus(server, 'accepted');
      const proposal = await createProposal(server, { project });

      await expect(acceptAsDesigner(proposal, replacedProposalId)).rejects.toHaveProperty(
        'code',
        'replacement-required',
      );
    },
  );

  test.each(['viewed', 'liked'] as const)('returns a replaced proposal to %s', async (status) => {
    const firstProposal = await createProposalWithStatus(server, status);
    await acceptAsDesigner(firstProposal);
    const secondProposal = await createProposal(server, { project: firstProposal.project });

    await acceptAsDesigner(secondProposal, firstProposal.id);

    expect(await getProposal(server, firstProposal.id)).toMatchObject({ status, acceptedOption: null });
  });

  test('replaces a hidden proposal without confirmation', async () => {
    const hiddenProposal = await createProposalWithStatus(server, 'accepted');
    await applyBlock(server, hiddenProposal);

    await createProposalWithStatus(server, 'accepted', { project: hiddenProposal.project });

    expect(await getProposal(server, hiddenProposal.id)).toMatchObject({ status: 'viewed' });
  });

  test('refuses a proposal of a cancelled project', async () => {
    const proposal = await createProposal(server);
    await applyClosure(server, proposal.project, 'cancelled');

    await expect(acceptAsDesigner(proposal)).rejects.toHaveProperty('code', 'closed');
  });

  test('changes the option of an accepted proposal of a completed project', async () => {
    const proposal = await createProposalWithStatus(server, 'accepted', { options: ['Matt', 'Gloss'] });
    await applyClosure(server, proposal.project, 'completed');

    await acceptWithOption(proposal, 'Gloss');

    expect(await getProposal(server, proposal.id)).toMatchObject({ acceptedOption: 'Gloss' });
  });

  test('refuses to change the option of an accepted proposal of a cancelled project', async () => {
    const proposal = await createProposalWithStatus(server, 'accepted', { options: ['Matt', 'Gloss'] });
    await applyClosure(server, proposal.project, 'cancelled');

    await expect(acceptWithOption(proposal, 'Gloss')).rejects.toHaveProperty('code', 'closed');
  });

  test('refuses a proposal whose category was removed while it was hidden', async () => {
    const proposal = await createProposal(server);
    await applyBlock(server, proposal);
    await applyEdit(server, proposal.project, { categories: ['paint'] });
    await applyBlock(server, proposal, false);

    await expect(acceptAsDesigner(proposal)).rejects.toHaveProperty('code', 'category-unavailable');
  });
});

describe('withdrawProposal', () => {
  test('refunds the points', async () => {
    const proposal = await createProposal(server);

    await withdrawAsRep(proposal);

    expect(await getWalletBalance(server, proposal.rep.id)).toBe(100);
  });

  test('reports the same refund for a retry, and pays it once', async () => {
    const proposal = await createProposalWithStatus(server, 'withdrawn');

    const { refundedPoints } = await withdrawAsRep(proposal);

    expect([refundedPoints, await getWalletBalance(server, proposal.rep.id)]).toEqual([10, 100]);
  });

  test('refunds after a block', async () => {
    const proposal = await createProposal(server);
    await applyBlock(server, proposal);

    expect(await withdrawAsRep(proposal)).toEqual({ refundedPoints: 10 });
  });

  test.each([
    ['completed', 10],
    ['cancelled', 0],
  ] as const)('after the project is %s refunds %d points', async (status, refundedPoints) => {
    const proposal = await createProposal(server);
    await applyClosure(server, proposal.project, status);

    expect(await withdrawAsRep(proposal)).toEqual({ refundedPoints });
  });
});
