import { useCurrentUser } from '@/contexts/SessionContext';
import type { Proposal } from '@/domain/proposal';
import { createOngoingProposalsSource } from '@/repositories/sent-proposals';

import type { Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** The signed-in rep's proposals for open projects. */
export function useOngoingProposals(): Loadable<Proposal[]> {
  return useSubscription(createOngoingProposalsSource(useCurrentUser().id));
}
