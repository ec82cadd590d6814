import { countBy, sumBy } from 'es-toolkit';

import { getBlockId } from '@/domain/block';
import { isLiveProposal } from '@/domain/proposal';
import { readQuery } from '@/functions/src/core/reads';

import type { TestServer } from './test-server';

async function readState({ collections }: TestServer) {
  const [users, wallets, ledger, proposals, quotas, projects, stats, feedIndex, blocks] = await Promise.all([
    readQuery(collections.users),
    readQuery(collections.wallets),
    readQuery(collections.ledger),
    readQuery(collections.proposals),
    readQuery(collections.proposalQuotas),
    readQuery(collections.projects),
    readQuery(collections.projectStats),
    readQuery(collections.feedIndex),
    readQuery(collections.blocks),
  ]);
  return { users, wallets, ledger, proposals, quotas, projects, stats, feedIndex, blocks };
}

type State = Awaited<ReturnType<typeof readState>>;
type Check = [invariant: string, isSatisfied: boolean];

function checkWallets({ wallets, ledger }: State): Check[] {
  return wallets.flatMap(({ repId, balance }): Check[] => {
    const entries = ledger.filter((entry) => entry.repId === repId);
    const settledEntries = entries.filter(({ settledAt }) => settledAt !== null);
    return [
      [
        `wallet ${repId} is the sum of its settled entries`,
        balance === sumBy(settledEntries, ({ amount }) => amount),
      ],
      [
        `wallet ${repId} was never negative`,
        settledEntries.every(({ balanceAfter }) => (balanceAfter ?? -1) >= 0),
      ],
      [
        `the entries of ${repId} are confirmed exactly when settled`,
        entries.every(({ status, settledAt }) => (status === 'confirmed') === (settledAt !== null)),
      ],
    ];
  });
}

function checkProposals({ users, ledger, proposals, projects, blocks }: State): Check[] {
  return proposals.flatMap((proposal): Check[] => {
    const { id, designerId, repId, pointsSpent } = proposal;
    const amounts = ledger.filter(({ proposalId }) => proposalId === id).map(({ amount }) => amount);
    const isRefunded = proposal.refundedAt !== null;
    const project = projects.find((candidate) => candidate.id === proposal.projectId);
    const isBlocked = blocks.some((block) => block.id === getBlockId(designerId, repId));
    const doBothAccountsExist = [designerId, repId].every((userId) =>
      users.some((user) => user.id === userId),
    );
    return [
      [
        `proposal ${id} has one spend, and one refund if refunded`,
        String(amounts.sort((a, b) => a - b)) ===
          String(isRefunded ? [-pointsSpent, pointsSpent] : [-pointsSpent]),
      ],
      [`proposal ${id} is refunded if withdrawn`, isRefunded || proposal.status !== 'withdrawn'],
      [
        `proposal ${id} is hidden exactly when blocked`,
        !doBothAccountsExist || proposal.hiddenByBlock === isBlocked,
      ],
      [`proposal ${id} copies its project's status`, !project || project.status === proposal.projectStatus],
    ];
  });
}

function checkProjects({ proposals, quotas, projects, stats, feedIndex }: State): Check[] {
  const publishedProjects = projects.filter(({ status }) => status !== 'draft');
  return publishedProjects.flatMap(({ id, status }): Check[] => {
    const projectProposals = proposals.filter(({ projectId }) => projectId === id);
    const liveProposals = projectProposals.filter(isLiveProposal);
    const acceptedProposals = projectProposals.filter((proposal) => proposal.status === 'accepted');
    const projectStats = stats.find((candidate) => candidate.id === id);
    const countByRep = countBy(projectProposals, ({ repId }) => repId);
    return [
      [
        `project ${id} is in the feed exactly when open`,
        feedIndex.some((entry) => entry.id === id) === (status === 'open'),
      ],
      [`project ${id} counts its live proposals`, projectStats?.proposalCount === liveProposals.length],
      [
        `project ${id} counts its unread proposals`,
        projectStats?.unreadCount === liveProposals.filter((proposal) => proposal.status === 'sent').length,
      ],
      [
        `project ${id} has at most one accepted proposal per category`,
        new Set(acceptedProposals.map(({ category }) => category)).size === acceptedProposals.length,
      ],
      [
        `project ${id} has at most 3 proposals per rep`,
        Object.values(countByRep).every((count) => count <= 3),
      ],
      [
        `the quotas of project ${id} count every proposal`,
        quotas.every((quota) => quota.projectId !== id || quota.count === countByRep[quota.repId]),
      ],
    ];
  });
}

/** Names each invariant that the stored data breaks. Every pending trigger must have run. */
export async function findInvariantViolations(server: TestServer) {
  const state = await readState(server);
  return [...checkWallets(state), ...checkProposals(state), ...checkProjects(state)]
    .filter(([, isSatisfied]) => !isSatisfied)
    .map(([invariant]) => invariant);
}
