import * as fc from 'fast-check';

import { DAY_MS } from '@/domain/calendar-date';
import { handleProposalChange } from '@/functions/src/proposals/handle-proposal-change';
import { createRep } from '@/tests/support/server/accounts';
import {
  acceptAsDesigner,
  applyBlock,
  applyClosure,
  applyDeletion,
  applyRechargeStatus,
  createRecharge,
  setLike,
  viewProposal,
  withdrawAsRep,
} from '@/tests/support/server/arrangements';
import { findInvariantViolations } from '@/tests/support/server/invariants';
import { createOpenProject, createProposal, type TestProposal } from '@/tests/support/server/marketplace';
import { MarketplaceModel, type ModelProposal, type Outcome } from '@/tests/support/server/marketplace-model';
import { getOutcome } from '@/tests/support/server/outcome';
import { getProposal, getWalletBalance } from '@/tests/support/server/queries';
import { createTestServer, type TestServer } from '@/tests/support/server/test-server';

const INITIAL_BALANCES = [15, 45, 100];
const PROJECT_COUNT = 2;

async function createSystem() {
  const server = createTestServer();
  const reps = await Promise.all(INITIAL_BALANCES.map((balance) => createRep(server, { balance })));
  const projects = await Promise.all(
    Array.from({ length: PROJECT_COUNT }, () => createOpenProject(server, { categories: ['tile', 'stone'] })),
  );
  return { server, reps, projects, proposals: [] as TestProposal[] };
}

type System = Awaited<ReturnType<typeof createSystem>>;
type Command = fc.AsyncCommand<MarketplaceModel, System>;

/** Wraps around, so that any generated index selects an item. */
function getItem<Item>(items: readonly Item[], index: number) {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`There is no item at index ${index}.`);
  return item;
}

/** Runs the proposal trigger as Firestore would: for each proposal that a command has written. */
async function runWithProposalTriggers(server: TestServer, action: () => Promise<unknown>): Promise<Outcome> {
  const { readTime } = await server.collections.proposals.get();
  const outcome = await getOutcome(action());
  for (const { id, updateTime } of (await server.collections.proposals.get()).docs) {
    if (updateTime > readTime) await handleProposalChange(server, id);
  }
  return outcome;
}

async function expectSystemToMatch(model: MarketplaceModel, { server, reps, proposals }: System) {
  const [violations, balances, storedProposals] = await Promise.all([
    findInvariantViolations(server),
    Promise.all(reps.map(({ id }) => getWalletBalance(server, id))),
    Promise.all(proposals.map(({ id }) => getProposal(server, id))),
  ]);
  expect(violations).toEqual([]);
  expect(balances).toEqual([...model.balanceByRep.values()]);
  expect(storedProposals).toMatchObject(
    model.proposals.map((proposal) => ({ status: proposal.status, hiddenByBlock: model.isHidden(proposal) })),
  );
}

function createCommand(
  label: string,
  check: (model: MarketplaceModel) => boolean,
  predict: (model: MarketplaceModel) => Outcome,
  act: (system: System, model: MarketplaceModel) => Promise<unknown>,
): Command {
  return {
    toString: () => label,
    check,
    async run(model, system) {
      const outcome = await runWithProposalTriggers(system.server, () => act(system, model));
      expect(outcome).toBe(predict(model));
      await expectSystemToMatch(model, system);
    },
  };
}

const hasRep = (repIndex: number) => (model: MarketplaceModel) => !model.deletedReps.has(repIndex);
const hasDesigner = (projectIndex: number) => (model: MarketplaceModel) =>
  !model.deletedDesigners.has(projectIndex);

const repIndexes = fc.nat(INITIAL_BALANCES.length - 1);
const projectIndexes = fc.nat(PROJECT_COUNT - 1);

/** Commands on one of the proposals sent so far. `flag` is the command's boolean parameter, if it has one. */
function generateProposalCommands(
  name: string,
  actor: 'designer' | 'rep',
  predict: (model: MarketplaceModel, proposal: ModelProposal, flag: boolean) => Outcome,
  act: (proposal: TestProposal, flag: boolean, acceptedProposal?: TestProposal) => Promise<unknown>,
) {
  return fc.tuple(fc.nat(20), fc.boolean()).map(([index, flag]) =>
    createCommand(
      `${name}(${index}, ${String(flag)})`,
      (model) => {
        if (model.proposals.length === 0) return false;
        const { repIndex, projectIndex } = getItem(model.proposals, index);
        return actor === 'rep' ? hasRep(repIndex)(model) : hasDesigner(projectIndex)(model);
      },
      (model) => predict(model, getItem(model.proposals, index), flag),
      ({ proposals }, model) => {
        const accepted = model.findAcceptedProposal(getItem(model.proposals, index));
        return act(getItem(proposals, index), flag, accepted && proposals[model.proposals.indexOf(accepted)]);
      },
    ),
  );
}

const sendCommands = fc
  .tuple(projectIndexes, repIndexes, fc.constantFrom('tile', 'tile', 'stone'))
  .map(([projectIndex, repIndex, category]) =>
    createCommand(
      `send(${projectIndex}, ${repIndex}, ${category})`,
      hasRep(repIndex),
      (model) => model.sendProposal(projectIndex, repIndex, category),
      async ({ server, projects, reps, proposals }) => {
        const parties = { project: getItem(projects, projectIndex), rep: getItem(reps, repIndex) };
        proposals.push(await createProposal(server, { ...parties, category }));
      },
    ),
  );

const blockCommands = fc
  .tuple(projectIndexes, repIndexes, fc.boolean())
  .map(([projectIndex, repIndex, isBlocked]) =>
    createCommand(
      `setBlock(${projectIndex}, ${repIndex}, ${String(isBlocked)})`,
      hasDesigner(projectIndex),
      (model) => model.setBlock(projectIndex, repIndex, isBlocked),
      ({ server, projects, reps }) =>
        applyBlock(
          server,
          { designer: getItem(projects, projectIndex).designer, rep: getItem(reps, repIndex) },
          isBlocked,
        ),
    ),
  );

const cancelCommands = projectIndexes.map((projectIndex) =>
  createCommand(
    `cancel(${projectIndex})`,
    hasDesigner(projectIndex),
    (model) => model.cancelProject(projectIndex),
    ({ server, projects }) => applyClosure(server, getItem(projects, projectIndex), 'cancelled'),
  ),
);

/** The operator ends with a decision, so that the limit on pending recharges is never reached. */
const rechargeCommands = fc
  .tuple(
    repIndexes,
    fc.constantFrom('paid', 'confirmed', 'rejected'),
    fc.constantFrom('confirmed', 'rejected'),
  )
  .map(([repIndex, ...typedStatuses]) =>
    createCommand(
      `recharge(${repIndex}, ${typedStatuses.join(', ')})`,
      hasRep(repIndex),
      (model) => model.recharge(repIndex, typedStatuses),
      async ({ server, reps }) => {
        const { entryId } = await createRecharge(server, getItem(reps, repIndex));
        for (const status of typedStatuses) await applyRechargeStatus(server, entryId, status);
      },
    ),
  );

const deleteCommands = fc.oneof(
  repIndexes.map((repIndex) =>
    createCommand(
      `deleteRep(${repIndex})`,
      hasRep(repIndex),
      (model) => model.deleteRep(repIndex),
      ({ server, reps }) => applyDeletion(server, getItem(reps, repIndex)),
    ),
  ),
  projectIndexes.map((projectIndex) =>
    createCommand(
      `deleteDesigner(${projectIndex})`,
      hasDesigner(projectIndex),
      (model) => model.deleteDesigner(projectIndex),
      ({ server, projects }) => applyDeletion(server, getItem(projects, projectIndex).designer),
    ),
  ),
);

const advanceDayCommand = createCommand(
  'advanceDay()',
  () => true,
  (model) => model.advanceDay(),
  ({ server }) => {
    server.advanceClock(DAY_MS + 1);
    return Promise.resolve();
  },
);

const viewCommands = generateProposalCommands(
  'view',
  'designer',
  (model, proposal) => model.viewProposal(proposal),
  viewProposal,
);
const likeCommands = generateProposalCommands(
  'like',
  'designer',
  (model, proposal, isLiked) => model.setLike(proposal, isLiked),
  setLike,
);
const withdrawCommands = generateProposalCommands(
  'withdraw',
  'rep',
  (model, proposal) => model.withdrawProposal(proposal),
  withdrawAsRep,
);
const acceptCommands = generateProposalCommands(
  'accept',
  'designer',
  (model, proposal, isConfirmed) => model.acceptProposal(proposal, isConfirmed),
  (proposal, isConfirmed, accepted) => acceptAsDesigner(proposal, isConfirmed ? accepted?.id : null),
);

/** Commands that end a project or an account are rare, so that most of a sequence acts on open projects. */
const commands = fc.oneof(
  { arbitrary: sendCommands, weight: 11 },
  { arbitrary: acceptCommands, weight: 5 },
  { arbitrary: blockCommands, weight: 4 },
  { arbitrary: withdrawCommands, weight: 3 },
  { arbitrary: likeCommands, weight: 3 },
  { arbitrary: viewCommands, weight: 2 },
  { arbitrary: rechargeCommands, weight: 1 },
  { arbitrary: cancelCommands, weight: 1 },
  { arbitrary: deleteCommands, weight: 1 },
  { arbitrary: fc.constant(advanceDayCommand), weight: 1 },
);

test('random sequences of actions agree with the model and keep every invariant', async () => {
  await fc.assert(
    fc.property(fc.array(commands, { minLength: 30, maxLength: 30 }), (sequence) =>
      fc.asyncModelRun(
        async () => ({ model: new MarketplaceModel(INITIAL_BALANCES), real: await createSystem() }),
        sequence,
      ),
    ),
    { seed: 20270110, numRuns: 10, endOnFailure: true },
  );
}, 240_000);
