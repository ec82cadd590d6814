import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useRegistry } from '@/contexts/RegistryContext';
import type { Source } from '@/services/subscriptions/source';
import { INITIAL_SUBSCRIPTION_STATE, type SubscriptionState } from '@/services/subscriptions/subscription';

import type { Loadable } from './loadable';
import { useIsOffline } from './useIsOffline';

const IDLE_STORE = createStore<SubscriptionState<unknown>>(() => INITIAL_SUBSCRIPTION_STATE);

/**
 * The one way in which screens read server data. `source` needs no memoizing, since its `key` identifies it.
 * A `null` source stays `loading`, for data whose query is not known yet.
 */
export function useSubscription<Data>(source: Source<Data> | null): Loadable<Data> {
  const registry = useRegistry();
  const subscription = source === null ? null : registry.getSubscription(source);
  const state = useStore(subscription?.store ?? (IDLE_STORE as StoreApi<SubscriptionState<Data>>));
  const isAppOffline = useIsOffline();

  useEffect(() => subscription?.acquire(), [subscription]);

  return useMemo(() => {
    const { data, savedAt, isFresh, isUnreachable, errorCode, isMirrorRead } = state;
    const hasFailed = errorCode !== null && errorCode !== 'forbidden';
    const isOffline = isAppOffline || hasFailed;
    const details = { savedAt, isFresh, isOffline, retry: () => subscription?.restart() };
    if (data !== undefined) return { ...details, status: 'ready', data };
    if (errorCode !== null) return { ...details, status: 'error', data: undefined, errorCode };
    if (isMirrorRead && (isAppOffline || isUnreachable))
      return { ...details, status: 'error', data: undefined, errorCode: 'unavailable' };
    return { ...details, status: 'loading', data: undefined };
  }, [state, isAppOffline, subscription]);
}
