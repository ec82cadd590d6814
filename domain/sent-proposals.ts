import { groupBy, orderBy, uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { LIMITS } from './limits';
import type { Proposal } from './proposal';

export const PROPOSAL_STAGES = ['sent', 'viewed', 'liked', 'accepted'] as const;
export type ProposalStage = (typeof PROPOSAL_STAGES)[number];

export const stageCountsSchema = z.record(z.enum(PROPOSAL_STAGES), z.int());
export type StageCounts = z.output<typeof stageCountsSchema>;

type StagedProposal = Pick<Proposal, 'status' | 'hiddenByBlock' | 'likedAt'>;

/** Stages accumulate: an accepted proposal was also viewed. A blocked or withdrawn one counts only as sent. */
export function hasReachedStage(
  { status, hiddenByBlock, likedAt }: StagedProposal,
  stage: ProposalStage,
): boolean {
  const isViewed = !hiddenByBlock && status !== 'sent' && status !== 'withdrawn';
  return {
    sent: true,
    viewed: isViewed,
    liked: isViewed && likedAt !== null,
    accepted: isViewed && status === 'accepted',
  }[stage];
}

export function countByStage(proposals: readonly StagedProposal[]): StageCounts {
  const countStage = (stage: ProposalStage): number =>
    proposals.filter((proposal) => hasReachedStage(proposal, stage)).length;
  return {
    sent: countStage('sent'),
    viewed: countStage('viewed'),
    liked: countStage('liked'),
    accepted: countStage('accepted'),
  };
}

/** One list, newest first. A proposal that is in both lists is taken from `preferred`. */
export function mergeProposalLists(preferred: readonly Proposal[], others: readonly Proposal[]): Proposal[] {
  return orderBy(
    uniqBy([...preferred, ...others], ({ id }) => id),
    ['createdAt'],
    ['desc'],
  );
}

export interface ProposalGroup {
  /** Its copies of the project's fields describe the group. */
  latestProposal: Proposal;
  proposals: Proposal[];
}

/** `proposals` is newest first, and so are the groups and the proposals within each. */
export function groupProposalsByProject(proposals: readonly Proposal[]): ProposalGroup[] {
  // The prefix keeps an all-digit id from being ordered as an array index.
  return Object.values(groupBy(proposals, ({ projectId }) => `project:${projectId}`)).flatMap((group) =>
    group[0] === undefined ? [] : { latestProposal: group[0], proposals: group },
  );
}

/** How many more proposals the rep may send for the project. Withdrawn ones count as sent. */
export function getRemainingProposalCount(
  sentProposals: readonly Pick<Proposal, 'projectId'>[],
  projectId: string,
): number {
  const sentCount = sentProposals.filter((proposal) => proposal.projectId === projectId).length;
  return Math.max(0, LIMITS.proposalsPerProject - sentCount);
}

/** Whether the rep can still open the proposal's project. */
export function isProposalProjectOpen(proposal: Pick<Proposal, 'projectStatus' | 'hiddenByBlock'>): boolean {
  return proposal.projectStatus === 'open' && !proposal.hiddenByBlock;
}
