import { useCurrentUser } from '@/contexts/SessionContext';
import type { Proposal } from '@/domain/proposal';
import { createOngoingProposalsSource } from '@/repositories/proposals';

import type { Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** The signed-in rep's proposals for open projects. Unlike `useSentProposals`, it does not grow with the history. */
export function useOngoingProposals(): Loadable<Proposal[]> {
  return useSubscription(createOngoingProposalsSource(useCurrentUser().id));
}
