import { useCurrentUser } from '@/contexts/SessionContext';
import { isValidId } from '@/domain/field-schemas';
import type { Proposal } from '@/domain/proposal';
import { createProposalSource } from '@/repositories/proposals';
import { createSentProposalsSource } from '@/repositories/sent-proposals';

import { createReadyLoadable, withData, type Loadable } from './loadable';
import { useOngoingProposals } from './useOngoingProposals';
import { useSubscription } from './useSubscription';

/** One of the signed-in rep's proposals. A recent one comes from their lists, so it opens at once and offline. */
export function useSentProposal(proposalId: string): Loadable<Proposal | null> {
  const repId = useCurrentUser().id;
  const ongoing = useOngoingProposals();
  const ongoingCopy = ongoing.data?.find(({ id }) => id === proposalId);
  // A proposal that was sent a moment ago may be in neither list.
  const isUnlisted = ongoingCopy === undefined && isValidId(proposalId);
  const document = useSubscription(isUnlisted ? createProposalSource(proposalId) : null);
  // Most proposals that a push opens are ongoing, and then the history is not read.
  const needsHistory = isUnlisted && ongoing.status !== 'loading';
  const history = useSubscription(needsHistory ? createSentProposalsSource(repId) : null);
  const historyCopy = history.data?.find(({ id }) => id === proposalId);

  if (ongoingCopy !== undefined) return withData(ongoing, ongoingCopy);
  if (!isUnlisted) return createReadyLoadable(null);
  return historyCopy === undefined ? document : withData(history, historyCopy);
}
