import { useCurrentUser } from '@/contexts/SessionContext';
import { createUserSource } from '@/repositories/users';

import { useSubscription } from './useSubscription';

/** Whether the current user's profile came from the running listener, and not from the mirror. */
export function useIsProfileFresh(): boolean {
  return useSubscription(createUserSource(useCurrentUser().id)).isFresh;
}
