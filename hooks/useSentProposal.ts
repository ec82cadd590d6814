import { isValidId } from '@/domain/field-schemas';
import type { Proposal } from '@/domain/proposal';
import { createProposalSource } from '@/repositories/proposals';

import { createReadyLoadable, withData, type Loadable } from './loadable';
import { useSentProposals } from './useSentProposals';
import { useSubscription } from './useSubscription';

/** One of the signed-in rep's proposals. It comes from their list, so each is readable offline. */
export function useSentProposal(proposalId: string): Loadable<Proposal | null> {
  const proposals = useSentProposals();
  const listedProposal = proposals.data?.find(({ id }) => id === proposalId);
  // A proposal that was sent a moment ago may not have reached the list.
  const isUnlisted = listedProposal === undefined && isValidId(proposalId);
  const unlistedProposal = useSubscription(isUnlisted ? createProposalSource(proposalId) : null);

  if (listedProposal !== undefined) return withData(proposals, listedProposal);
  return isUnlisted ? unlistedProposal : createReadyLoadable(null);
}
