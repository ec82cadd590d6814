import { useBindings } from '@/contexts/BindingsContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { InboxEntry } from '@/domain/notification';
import { createInboxSource, INBOX_PAGE_SIZE, markAllEntriesRead } from '@/repositories/notifications';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { usePagedSubscription, type PagedLoadable } from './usePagedSubscription';

export function useInbox(): PagedLoadable<InboxEntry> {
  const { id } = useCurrentUser();
  return usePagedSubscription((maxCount) => createInboxSource(id, maxCount), INBOX_PAGE_SIZE);
}

export function useMarkAllRead(): AsyncAction<[]> {
  const { firebase } = useBindings();
  const { id } = useCurrentUser();
  return useAsyncAction(() => markAllEntriesRead(firebase, id));
}
