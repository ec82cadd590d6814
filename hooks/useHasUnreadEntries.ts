import { useCurrentUser } from '@/contexts/SessionContext';
import { createUnreadEntrySource } from '@/repositories/notifications';

import { useSubscription } from './useSubscription';

export function useHasUnreadEntries(): boolean {
  const { data: unreadEntries = [] } = useSubscription(createUnreadEntrySource(useCurrentUser().id));
  return unreadEntries.length > 0;
}
