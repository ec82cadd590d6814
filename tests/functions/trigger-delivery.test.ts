import { pick, uniq } from 'es-toolkit';

import { getErrorCode } from '@/domain/errors';
import { deleteAccount } from '@/functions/src/accounts/delete-account';
import { purgeAccount } from '@/functions/src/accounts/purge-account';
import { handleBlockChange } from '@/functions/src/blocks/handle-block-change';
import { readQuery, countDocuments } from '@/functions/src/core/reads';
import { handleProjectChange } from '@/functions/src/projects/handle-project-change';
import { handleProposalChange } from '@/functions/src/proposals/handle-proposal-change';
import { applyAdjustment } from '@/functions/src/wallet/apply-adjustment';
import { requestRecharge } from '@/functions/src/wallet/recharge-requests';
import { settleRecharge } from '@/functions/src/wallet/settle-recharge';
import { createDesigner, createRep } from '@/tests/support/server/accounts';
import {
  applyBlock,
  applyDeletion,
  closeAsDesigner,
  editAsDesigner,
  setLike,
  setRepBlocked,
} from '@/tests/support/server/arrangements';
import { captureErrorLogs } from '@/tests/support/server/error-logs';
import {
  createOpenProject,
  createProposal,
  saveSettings,
  type TestProposal,
} from '@/tests/support/server/marketplace';
import { getInboxEntries, getInboxEvents, getProposal, getUser } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

const RETRY_DELAY_MS = 60_000;

type Trigger = (server: TestServer) => Promise<void>;

/** Three proposals of two reps. Ids are fixed, so that the outcomes of two servers can be compared. */
async function arrangeMarketplace(server: TestServer) {
  const designer = await createDesigner(server, { id: 'designer' });
  const rep = await createRep(server, { id: 'rep' });
  const otherRep = await createRep(server, { id: 'other-rep' });
  const project = await createOpenProject(server, { designer, projectId: 'project' });
  const proposal = await createProposal(server, { project, rep, proposalId: 'first' });
  await createProposal(server, { project, rep, proposalId: 'second' });
  await createProposal(server, { project, rep: otherRep, proposalId: 'third' });
  await saveSettings(server);
  return proposal;
}

const runProjectTrigger: Trigger = (server) => handleProjectChange(server, 'project');
const runProposalTrigger: Trigger = (server) => handleProposalChange(server, 'first');
const runBlockTrigger: Trigger = (server) =>
  handleBlockChange(server, { designerId: 'designer', repId: 'rep' });
const runRechargeTrigger: Trigger = (server) => settleRecharge(server, 'recharge_request');
const runAdjustmentTrigger: Trigger = (server) => applyAdjustment(server, 'correction');

/** Each `act` makes a change and leaves its trigger pending. */
const CASES: {
  name: string;
  trigger: Trigger;
  act: (proposal: TestProposal, server: TestServer) => Promise<unknown>;
}[] = [
  {
    name: 'handleProjectChange after a publish and an edit',
    trigger: runProjectTrigger,
    act: ({ project }) => editAsDesigner(project, { title: 'Bar' }),
  },
  {
    name: 'handleProposalChange after a Like',
    trigger: runProposalTrigger,
    act: (proposal) => setLike(proposal, true),
  },
  {
    name: 'handleProjectChange after a cancellation in the console',
    trigger: runProjectTrigger,
    act: (_, server) => server.firestore.doc('projects/project').update({ status: 'Cancelled' }),
  },
  {
    name: 'handleBlockChange after a block',
    trigger: runBlockTrigger,
    act: (proposal) => setRepBlocked(proposal),
  },
  {
    name: 'settleRecharge after a request',
    trigger: runRechargeTrigger,
    act: ({ rep }) => rep.call(requestRecharge, { requestId: 'request', packageId: 'starter' }),
  },
  {
    name: 'settleRecharge after a confirmation',
    trigger: runRechargeTrigger,
    act: async ({ rep }, server) => {
      await rep.call(requestRecharge, { requestId: 'request', packageId: 'starter' });
      await server.firestore.doc('ledger/recharge_request').update({ status: 'confirmed' });
    },
  },
  {
    name: 'applyAdjustment after a correction',
    trigger: runAdjustmentTrigger,
    act: (_, server) => server.firestore.doc('adjustments/correction').set({ repId: 'rep', amount: 5 }),
  },
  {
    name: "purgeAccount after a designer's deletion",
    trigger: (server) => purgeAccount(server, 'designer'),
    act: ({ designer }) => designer.call(deleteAccount, {}),
  },
  {
    name: "purgeAccount after a rep's deletion",
    trigger: (server) => purgeAccount(server, 'rep'),
    act: ({ rep }) => rep.call(deleteAccount, {}),
  },
];

/** Everything that a trigger affects, without times. `servers` share one Firestore project. */
async function readOutcome(...servers: [TestServer, ...TestServer[]]) {
  const { users, wallets, ledger, proposals, notifications, projectStats, feedIndex } =
    servers[0].collections;
  return {
    userCount: await countDocuments(users),
    wallets: await readQuery(wallets),
    ledger: (await readQuery(ledger)).map(({ id, amount, status }) => [id, amount, status]),
    proposals: (await readQuery(proposals)).map((proposal) =>
      pick(proposal, ['id', 'hiddenByBlock', 'projectStatus', 'projectTitle', 'repName']),
    ),
    inbox: (await readQuery(notifications)).map(({ userId, event, refId }) => [userId, event, refId]),
    stats: await readQuery(projectStats),
    feedSize: await countDocuments(feedIndex),
    pushes: servers
      .flatMap(({ sentPushes }) => sentPushes.map(({ token, body }) => `${token} ${body}`))
      .sort(),
    mailCount: servers.flatMap(({ sentMails }) => sentMails).length,
  };
}

/** A second instance on the same data, on which every write and push after the first `stepCount` fails. */
function createFailingInstance({ projectId }: TestServer, stepCount: number) {
  const instance = createTestServer(projectId);
  let startedStepCount = 0;
  function limitSteps<Parameters extends unknown[], Result>(step: (...parameters: Parameters) => Result) {
    return (...parameters: Parameters) => {
      if (startedStepCount++ >= stepCount) throw new Error('The instance has stopped.');
      return step(...parameters);
    };
  }
  const { firestore, bindings } = instance;
  firestore.batch = limitSteps(firestore.batch.bind(firestore));
  firestore.runTransaction = limitSteps(firestore.runTransaction.bind(firestore));
  bindings.pushSender.sendBatch = limitSteps(bindings.pushSender.sendBatch);
  bindings.mailer.sendMail = limitSteps(bindings.mailer.sendMail);
  return { instance, hasFailed: () => startedStepCount > stepCount };
}

afterEach(() => jest.restoreAllMocks());

describe.each(CASES)('$name', ({ trigger, act }) => {
  async function arrangePendingTrigger() {
    const server = createTestServer();
    await act(await arrangeMarketplace(server), server);
    return server;
  }

  let expectedOutcome: Awaited<ReturnType<typeof readOutcome>>;
  beforeAll(async () => {
    const server = await arrangePendingTrigger();
    await trigger(server);
    expectedOutcome = await readOutcome(server);
  });

  test('gives the same result when run twice', async () => {
    const server = await arrangePendingTrigger();
    await trigger(server);
    server.advanceClock(RETRY_DELAY_MS);

    await trigger(server);

    expect(await readOutcome(server)).toEqual(expectedOutcome);
  });

  test('gives the same result when stopped at any step and rerun', async () => {
    captureErrorLogs();
    for (let stepCount = 0, wasStopped = true; wasStopped; stepCount++) {
      const server = await arrangePendingTrigger();
      const { instance, hasFailed } = createFailingInstance(server, stepCount);
      await trigger(instance).catch(getErrorCode);
      wasStopped = hasFailed();
      server.advanceClock(RETRY_DELAY_MS);

      await trigger(server);

      // A push that was sent but not yet recorded is sent again.
      const outcome = await readOutcome(server, instance);
      expect({ ...outcome, pushes: uniq(outcome.pushes) }).toEqual(expectedOutcome);
    }
  });
});

describe('triggers that run out of order', () => {
  const TRIGGERS = [
    runProposalTrigger,
    runBlockTrigger,
    runProjectTrigger,
    runRechargeTrigger,
    runAdjustmentTrigger,
  ];

  async function runAfterAllChanges(triggers: readonly Trigger[]) {
    const server = createTestServer();
    const proposal = await arrangeMarketplace(server);
    await applyBlock(server, proposal);
    await setRepBlocked(proposal, false);
    await closeAsDesigner(proposal.project, 'cancelled');
    await proposal.rep.call(requestRecharge, { requestId: 'request', packageId: 'starter' });
    await server.firestore.doc('ledger/recharge_request').update({ status: 'confirmed' });
    await server.firestore.doc('adjustments/correction').set({ repId: 'rep', amount: 5 });

    for (const trigger of triggers) await trigger(server);
    // The block trigger changes the proposal, which causes one more event.
    await runProposalTrigger(server);
    return readOutcome(server);
  }

  test('give the same result as in order', async () => {
    const expectedOutcome = await runAfterAllChanges(TRIGGERS);

    expect(await runAfterAllChanges(TRIGGERS.toReversed())).toEqual(expectedOutcome);
  });

  test.each(['designer', 'rep'] as const)(
    'give a purged %s no profile, inbox entry or push',
    async (role) => {
      const server = createTestServer();
      const proposal = await arrangeMarketplace(server);
      await setLike(proposal, true);
      await proposal.rep.call(requestRecharge, { requestId: 'request', packageId: 'starter' });
      await applyDeletion(server, proposal[role]);

      for (const trigger of TRIGGERS) await trigger(server);

      expect({
        profile: await getUser(server, role),
        inbox: await getInboxEvents(server, role),
        pushes: server.sentPushes.filter(({ data }) => data.userId === role),
      }).toEqual({ profile: null, inbox: [], pushes: [] });
    },
  );

  test("do not put a purged rep's name back into the designer's inbox", async () => {
    const server = createTestServer();
    const { rep } = await arrangeMarketplace(server);
    await applyDeletion(server, rep);

    await runProposalTrigger(server);

    expect(JSON.stringify(await getInboxEntries(server, 'designer'))).not.toMatch(/Park Junho|Doldam Tile/);
  });

  test('do not hide proposals when the event of a block arrives after its unblock', async () => {
    const server = createTestServer();
    const proposal = await arrangeMarketplace(server);
    await setRepBlocked(proposal);
    await applyBlock(server, proposal, false);

    await runBlockTrigger(server);

    expect(await getProposal(server, 'first')).toMatchObject({ hiddenByBlock: false });
  });
});
