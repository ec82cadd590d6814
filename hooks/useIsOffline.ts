import { useStore } from 'zustand';

import { useRegistry } from '@/contexts/RegistryContext';
import { useStores } from '@/contexts/StoresContext';

/** True when the phone has no network, or has one on which the server cannot be reached. */
export function useIsOffline(): boolean {
  const isConnected = useStore(useStores().network, (state) => state.isConnected);
  const isUnreachable = useStore(useRegistry().isUnreachableStore);
  return !isConnected || isUnreachable;
}
