import { isValidId } from '@/domain/field-schemas';
import type { Proposal } from '@/domain/proposal';
import { createProposalSource } from '@/repositories/proposals';

import { createReadyLoadable, withData, type Loadable } from './loadable';
import { useRecentProposals } from './useRecentProposals';
import { useSubscription } from './useSubscription';

/** One of the signed-in rep's proposals. A recent one comes from their lists, so it opens at once and offline. */
export function useSentProposal(proposalId: string): Loadable<Proposal | null> {
  const recentProposals = useRecentProposals();
  const listedProposal = recentProposals.data?.find(({ id }) => id === proposalId);
  const isUnlisted = listedProposal === undefined && isValidId(proposalId);
  const document = useSubscription(isUnlisted ? createProposalSource(proposalId) : null);

  if (listedProposal !== undefined) return withData(recentProposals, listedProposal);
  return isUnlisted ? document : createReadyLoadable(null);
}
