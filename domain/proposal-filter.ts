import type { Category } from './catalog';
import { LIMITS } from './limits';
import type { AssessedProposal } from './quote-comparison';

export interface ProposalFilter {
  /** `null` shows every category. */
  category: Category | null;
  isLikedOnly: boolean;
}

export const EMPTY_PROPOSAL_FILTER: ProposalFilter = { category: null, isLikedOnly: false };

/** Liked means that `likedAt` is set, so a liked proposal stays in the filter once it is accepted. */
export function filterProposals(
  assessedProposals: readonly AssessedProposal[],
  { category, isLikedOnly }: ProposalFilter,
): AssessedProposal[] {
  return assessedProposals.filter(
    ({ proposal }) =>
      (category === null || proposal.category === category) && (!isLikedOnly || proposal.likedAt !== null),
  );
}

/** Whether `assessedProposals` make one like-for-like table as they are: few enough, and of one category. */
export function canCompareAll(assessedProposals: readonly AssessedProposal[]): boolean {
  const proposalCount = assessedProposals.length;
  const categoryCount = new Set(assessedProposals.map(({ proposal }) => proposal.category)).size;
  return proposalCount > 1 && proposalCount <= LIMITS.comparedProposalCount && categoryCount === 1;
}
