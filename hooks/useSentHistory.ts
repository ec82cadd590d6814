import { useCurrentUser } from '@/contexts/SessionContext';
import type { Proposal } from '@/domain/proposal';
import { createSentHistorySource } from '@/repositories/sent-proposals';

import type { Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** Every proposal of the signed-in rep, newest first. It reads them all, so only an open search uses it. */
export function useSentHistory(): Loadable<Proposal[]> {
  return useSubscription(createSentHistorySource(useCurrentUser().id));
}
