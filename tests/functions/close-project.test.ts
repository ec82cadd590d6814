import { DAY_MS } from '@/domain/calendar-date';
import { closeProject, cancelProjectWithRefunds } from '@/functions/src/projects/close-project';
import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { createDesigner } from '@/tests/support/server/accounts';
import {
  applyBlock,
  applyClosure,
  applyProjectStatus,
  closeAsDesigner,
  createProposalWithStatus,
} from '@/tests/support/server/arrangements';
import { createOpenProject, createProposal, saveSettings } from '@/tests/support/server/marketplace';
import {
  getFeedIndexEntry,
  getInboxEntries,
  getInboxEvents,
  getLedgerEntry,
  getProject,
  getProposal,
  getStoredProjectStatus,
  getWalletBalance,
} from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

const CLOSED_STATUSES = ['completed', 'cancelled'] as const;

describe.each(CLOSED_STATUSES)('closing a project as %s', (status) => {
  test('takes it out of the feed in the same transaction', async () => {
    const { id, designer } = await createOpenProject(server);

    await designer.call(closeProject, { projectId: id, status });

    expect(await getFeedIndexEntry(server, id)).toBeNull();
  });

  test('copies the status to its proposals', async () => {
    const proposal = await createProposal(server);

    await applyClosure(server, proposal.project, status);

    expect(await getProposal(server, proposal.id)).toMatchObject({ projectStatus: status, status: 'sent' });
  });

  test('tells the reps who proposed', async () => {
    const proposal = await createProposal(server);

    await applyClosure(server, proposal.project, status);

    expect(await getInboxEntries(server, proposal.rep.id)).toMatchObject([
      { type: 'progress', event: `project_${status}`, refId: proposal.id },
    ]);
  });

  test('keeps closedAt when it is retried', async () => {
    const project = await createOpenProject(server);
    await applyClosure(server, project, status);
    const closedAt = (await getProject(server, project.id))?.closedAt;

    await applyClosure(server, project, status);

    expect(await getProject(server, project.id)).toMatchObject({ status, closedAt });
  });

  test('is final', async () => {
    const project = await createOpenProject(server);
    await applyClosure(server, project, status);

    const request = applyClosure(server, project, status === 'completed' ? 'cancelled' : 'completed');

    await expect(request).rejects.toHaveProperty('code', 'closed');
  });
});

test("closeProject refuses another designer's project", async () => {
  const [{ id }, designer] = await Promise.all([createOpenProject(server), createDesigner(server)]);

  await expect(applyClosure(server, { id, designer }, 'cancelled')).rejects.toHaveProperty(
    'code',
    'forbidden',
  );
});

describe('cancellation refunds', () => {
  test.each([
    ['23 h 59 min', 100, DAY_MS - 60_000],
    ['24 h 1 min', 90, DAY_MS + 60_000],
  ])('a cancellation %s after the proposal leaves a balance of %d', async (_, expectedBalance, delayMs) => {
    const { project, rep } = await createProposal(server);
    server.advanceClock(delayMs);

    await applyClosure(server, project, 'cancelled');

    expect(await getWalletBalance(server, rep.id)).toBe(expectedBalance);
  });

  test('the window ends at closedAt, however late the trigger runs', async () => {
    const { project, rep } = await createProposal(server);
    await closeAsDesigner(project, 'cancelled');
    server.advanceClock(3 * DAY_MS);

    await handleProjectChange(server, project.id);

    expect(await getWalletBalance(server, rep.id)).toBe(100);
  });

  test.each(['viewed', 'liked', 'accepted', 'withdrawn'] as const)(
    'a %s proposal is refunded once',
    async (status) => {
      const { project, rep } = await createProposalWithStatus(server, status);

      await applyClosure(server, project, 'cancelled');

      expect(await getWalletBalance(server, rep.id)).toBe(100);
    },
  );

  test('a proposal hidden by a block is refunded', async () => {
    const proposal = await createProposal(server);
    await applyBlock(server, proposal);

    await applyClosure(server, proposal.project, 'cancelled');

    expect(await getWalletBalance(server, proposal.rep.id)).toBe(100);
  });

  test('the refund is what the proposal cost when it was sent', async () => {
    const proposal = await createProposal(server);
    await saveSettings(server, { proposalCost: 50 });

    await applyClosure(server, proposal.project, 'cancelled');

    expect(await getLedgerEntry(server, `refund_${proposal.id}`)).toMatchObject({
      amount: 10,
      balanceAfter: 100,
      refundReason: 'project_cancelled',
    });
  });

  test('the notice names the points refunded for all proposals of the rep', async () => {
    const { project, rep } = await createProposal(server);
    await createProposal(server, { project, rep });

    await applyClosure(server, project, 'cancelled');

    expect(server.sentPushes).toMatchObject([
      { body: 'Seongsu café was cancelled. 20 points are back in your wallet.' },
    ]);
  });

  test('completing a project refunds nothing', async () => {
    const { project, rep } = await createProposal(server);

    await applyClosure(server, project, 'completed');

    expect(await getWalletBalance(server, rep.id)).toBe(90);
  });

  test('cancelProjectWithRefunds resolves after the refunds', async () => {
    const { project, rep } = await createProposal(server);

    await cancelProjectWithRefunds(server, project.id);

    expect(await getWalletBalance(server, rep.id)).toBe(100);
  });
});

describe('a status typed in the console', () => {
  test.each(['cancelled', ' Cancelled ', 'CANCELLED', 'canceled'])(
    '%j cancels the project',
    async (typedStatus) => {
      const { project, rep } = await createProposal(server);

      await applyProjectStatus(server, project.id, typedStatus);

      expect({
        status: await getStoredProjectStatus(server, project.id),
        feedEntry: await getFeedIndexEntry(server, project.id),
        balance: await getWalletBalance(server, rep.id),
        events: await getInboxEvents(server, rep.id),
      }).toEqual({ status: 'cancelled', feedEntry: null, balance: 100, events: ['project_cancelled'] });
    },
  );

  test('refuses proposals even before the trigger has run', async () => {
    const project = await createOpenProject(server);
    await server.firestore.doc(`projects/${project.id}`).update({ status: 'Cancelled' });

    await expect(createProposal(server, { project })).rejects.toHaveProperty('code', 'closed');
  });

  test.each(['Open', 'draft', 'removed', 7])('%j leaves an open project open', async (typedStatus) => {
    const project = await createOpenProject(server);

    await applyProjectStatus(server, project.id, typedStatus);

    expect(await getStoredProjectStatus(server, project.id)).toBe('open');
  });

  test.each([
    ['cancelled', 'open'],
    ['completed', 'open'],
    ['completed', 'cancelled'],
    ['cancelled', 'draft'],
  ] as const)('a %s project is put back when the operator types %s', async (status, typedStatus) => {
    const project = await createOpenProject(server);
    await applyClosure(server, project, status);

    await applyProjectStatus(server, project.id, typedStatus);

    expect(await getStoredProjectStatus(server, project.id)).toBe(status);
  });
});

test('a project deleted in the console leaves the feed', async () => {
  const project = await createOpenProject(server);
  await server.collections.projects.doc(project.id).delete();

  await handleProjectChange(server, project.id);

  expect(await getFeedIndexEntry(server, project.id)).toBeNull();
});

test("a project that reuses a deleted project's id cannot refund its proposals", async () => {
  const { project, rep } = await createProposal(server);
  await server.collections.projects.doc(project.id).delete();
  const projectWithSameId = await createOpenProject(server, { projectId: project.id });

  await applyClosure(server, projectWithSameId, 'cancelled');

  expect(await getWalletBalance(server, rep.id)).toBe(90);
});
