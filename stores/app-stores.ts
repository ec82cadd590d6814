import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPendingLikesStore, type PendingLikesStore } from './pending-likes-store';
import type { PersistedStore } from './persisted-store';
import { createPreferencesStore, type Preferences } from './preferences-store';
import { createSessionStore, type Session } from './session-store';

export interface AppStores {
  pendingLikes: PendingLikesStore;
  preferences: PersistedStore<Preferences>;
  session: PersistedStore<Session>;
  network: StoreApi<{ isConnected: boolean }>;
  push: StoreApi<{ isRefused: boolean }>;
}

export function createAppStores(): AppStores {
  return {
    pendingLikes: createPendingLikesStore(),
    preferences: createPreferencesStore(),
    session: createSessionStore(),
    network: createStore<{ isConnected: boolean }>(() => ({ isConnected: true })),
    push: createStore<{ isRefused: boolean }>(() => ({ isRefused: false })),
  };
}
