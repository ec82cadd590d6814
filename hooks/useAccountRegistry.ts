import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useBindings } from '@/contexts/BindingsContext';
import { useStores } from '@/contexts/StoresContext';
import { subscribeToLogin } from '@/repositories/auth';
import { EXPORT_DIRECTORY } from '@/services/exports/export-files';
import { reconnectFirestore } from '@/services/firebase/reconnect';
import { PDF_DIRECTORY } from '@/services/media-files';
import { SubscriptionRegistry } from '@/services/subscriptions/subscription-registry';
import type { Account } from '@/stores/session-store';

/** Follows the login and the network, and gives each account its own subscriptions and mirror. */
export function useAccountRegistry(): { account: Account | null; registry: SubscriptionRegistry } {
  const { firebase, fileStorage, networkMonitor } = useBindings();
  const { session, network } = useStores();
  const account = useStore(session, (state) => state.account);
  const userId = account?.userId;
  const registry = useMemo(
    () => new SubscriptionRegistry(firebase.firestore, userId ?? ''),
    [firebase, userId],
  );

  useEffect(
    () =>
      subscribeToLogin(firebase, (login) => {
        if (login?.userId === userId) return;
        void registry.mirror.close();
        void Promise.allSettled([PDF_DIRECTORY, EXPORT_DIRECTORY].map((key) => fileStorage.remove(key)));
        session.setState({ account: login });
      }),
    [firebase, fileStorage, registry, session, userId],
  );

  useEffect(
    () =>
      networkMonitor.subscribe((isConnected) => {
        const hasReconnected = isConnected && !network.getState().isConnected;
        network.setState({ isConnected });
        if (!hasReconnected) return;
        void reconnectFirestore(firebase);
        registry.restartFailed();
      }),
    [firebase, network, networkMonitor, registry],
  );

  return { account, registry };
}
