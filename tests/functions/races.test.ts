import { countBy, range } from 'es-toolkit';

import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { handleProposalChange } from '@/functions/src/proposals/handle-proposal-change';
import { sendProposal } from '@/functions/src/proposals/send-proposal';
import { settleRecharge } from '@/functions/src/wallet/settle-recharge';
import { buildAccount, createRep, type TestAccount } from '@/tests/support/server/accounts';
import {
  acceptAsDesigner,
  applyBlock,
  applyClosure,
  closeAsDesigner,
  createRecharge,
  viewProposal,
  withdrawAsRep,
} from '@/tests/support/server/arrangements';
import {
  buildProposalInput,
  createOpenProject,
  createProjectAndRep,
  createProposal,
} from '@/tests/support/server/marketplace';
import { getOutcome } from '@/tests/support/server/outcome';
import {
  getLedgerEntries,
  getProjectProposals,
  getProjectStats,
  getProposal,
  getWalletBalance,
} from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

let server: TestServer;
beforeEach(() => {
  server = createTestServer();
});

function getOutcomes(requests: readonly Promise<unknown>[]) {
  return Promise.all(requests.map(getOutcome));
}

async function countOutcomes(requests: readonly Promise<unknown>[]) {
  return countBy(await getOutcomes(requests), (outcome) => outcome);
}

/** The same account on a new instance of the functions. Only Firestore orders the requests of two instances. */
function connectToNewInstance({ id }: TestAccount) {
  return buildAccount(createTestServer(server.projectId), id);
}

test('50 concurrent sends on a balance of 25 give exactly 2 proposals', async () => {
  const { project, rep } = await createProjectAndRep(server, { balance: 25 });

  const outcomes = await countOutcomes(
    [rep, connectToNewInstance(rep)].flatMap((sender) =>
      range(25).map(() => createProposal(server, { project, rep: sender })),
    ),
  );

  expect(outcomes).toEqual({ ok: 2, 'insufficient-points': 48 });
  expect(await getProjectProposals(server, project.id)).toHaveLength(2);
  expect(await getWalletBalance(server, rep.id)).toBe(5);
});

test('50 reps who send to one project at once all succeed, and all are counted', async () => {
  const project = await createOpenProject(server);
  const reps = await Promise.all(range(50).map(() => createRep(server)));

  const outcomes = await countOutcomes(
    reps.map(async (rep) =>
      handleProposalChange(server, (await createProposal(server, { project, rep })).id),
    ),
  );

  expect(outcomes).toEqual({ ok: 50 });
  expect(await getProjectStats(server, project.id)).toMatchObject({ proposalCount: 50, unreadCount: 50 });
});

test('a double tap on Send charges once', async () => {
  const { project, rep } = await createProjectAndRep(server);
  const input = buildProposalInput({ projectId: project.id });

  const results = await Promise.all([
    rep.call(sendProposal, input),
    connectToNewInstance(rep).call(sendProposal, input),
  ]);

  expect(results).toEqual([{ balance: 90 }, { balance: 90 }]);
});

test('2 concurrent sends for the last of 3 proposals give one', async () => {
  const { project, rep } = await createProposal(server);
  await createProposal(server, { project, rep });

  const outcomes = await countOutcomes(
    [rep, connectToNewInstance(rep)].map((sender) => createProposal(server, { project, rep: sender })),
  );

  expect(outcomes).toEqual({ ok: 1, limit: 1 });
});

test('a send that races a block leaves no visible proposal', async () => {
  const proposal = await createProposal(server);
  const { project, rep } = proposal;

  await getOutcomes([createProposal(server, { project, rep }), applyBlock(server, proposal)]);

  const proposals = await getProjectProposals(server, project.id);
  expect(proposals.filter(({ hiddenByBlock }) => !hiddenByBlock)).toEqual([]);
});

test('a send that races a cancellation costs nothing', async () => {
  const { project, rep } = await createProjectAndRep(server);

  const [, closureOutcome] = await getOutcomes([
    createProposal(server, { project, rep }),
    applyClosure(server, project, 'cancelled'),
  ]);

  expect([closureOutcome, await getWalletBalance(server, rep.id)]).toEqual(['ok', 100]);
});

test('a withdrawal that races a view refunds only if it wins', async () => {
  const proposal = await createProposal(server);

  const [outcome] = await getOutcomes([withdrawAsRep(proposal), viewProposal(proposal)]);

  const status = (await getProposal(server, proposal.id))?.status;
  expect([
    ['ok', 'withdrawn', 100],
    ['already-viewed', 'viewed', 90],
  ]).toContainEqual([outcome, status, await getWalletBalance(server, proposal.rep.id)]);
});

test('a withdrawal that races a cancellation is refunded once', async () => {
  const proposal = await createProposal(server);

  await Promise.all([applyClosure(server, proposal.project, 'cancelled'), withdrawAsRep(proposal)]);

  expect(await getWalletBalance(server, proposal.rep.id)).toBe(100);
});

test('a withdrawal that races the refunds of a cancellation is refunded once', async () => {
  const proposal = await createProposal(server);
  await closeAsDesigner(proposal.project, 'cancelled');

  await Promise.all([handleProjectChange(server, proposal.project.id), withdrawAsRep(proposal)]);

  expect((await getLedgerEntries(server, proposal.rep.id)).map(({ balanceAfter }) => balanceAfter)).toEqual([
    100, 90, 100,
  ]);
  expect(await getWalletBalance(server, proposal.rep.id)).toBe(100);
});

test('of two concurrent accepts in one category, one succeeds', async () => {
  const firstProposal = await createProposal(server);
  const secondProposal = await createProposal(server, { project: firstProposal.project });

  const outcomes = await countOutcomes([
    acceptAsDesigner(firstProposal),
    acceptAsDesigner({ ...secondProposal, designer: connectToNewInstance(secondProposal.designer) }),
  ]);

  expect(outcomes).toEqual({ ok: 1, 'replacement-required': 1 });
});

test('two concurrent runs for one confirmation credit once', async () => {
  const { rep, entryId } = await createRecharge(server);
  await server.firestore.doc(`ledger/${entryId}`).update({ status: 'confirmed' });

  await Promise.all([settleRecharge(server, entryId), settleRecharge(server, entryId)]);

  expect(await getWalletBalance(server, rep.id)).toBe(100);
});
