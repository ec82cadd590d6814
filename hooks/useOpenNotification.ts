import { router } from 'expo-router';
import { useCallback } from 'react';

import { useBindings } from '@/contexts/BindingsContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { NOTIFICATION_EVENTS, type PushData } from '@/domain/notification';
import { markEntryRead } from '@/repositories/notifications';

import { useOpenTab } from './useOpenTab';

/** Returns the function that marks an inbox entry read and opens what it is about. */
export function useOpenNotification(): (notification: Omit<PushData, 'userId'>) => void {
  const { firebase } = useBindings();
  const { role } = useCurrentUser();
  const openTab = useOpenTab();

  return useCallback(
    ({ notificationId, event, refId }) => {
      // An entry that could not be marked stays unread, which the inbox shows.
      markEntryRead(firebase, notificationId).catch(() => undefined);
      switch (NOTIFICATION_EVENTS[event].target) {
        case 'project':
          router.push(`/${role}/projects/${refId}`);
          break;
        case 'proposal':
          router.push(`/${role}/proposals/${refId}`);
          break;
        case 'feed':
          openTab('/rep/feed');
          break;
        case 'wallet':
          openTab('/rep/wallet');
          break;
      }
    },
    [firebase, openTab, role],
  );
}
