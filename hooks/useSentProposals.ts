import { useCurrentUser } from '@/contexts/SessionContext';
import type { Proposal } from '@/domain/proposal';
import { createSentProposalsSource } from '@/repositories/proposals';

import type { Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** Every proposal of the signed-in rep, newest first. */
export function useSentProposals(): Loadable<Proposal[]> {
  return useSubscription(createSentProposalsSource(useCurrentUser().id));
}
