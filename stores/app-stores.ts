import { createStore, type StoreApi } from 'zustand/vanilla';

import { createPendingLikesStore, type PendingLikesStore } from './pending-likes-store';
import type { PersistedStore } from './persisted-store';
import { createPreferencesStore, type Preferences } from './preferences-store';
import { createSessionStore, type Session } from './session-store';

interface PushState {
  isRefused: boolean;
  /** The requests of this login that registered the phone's token. */
  registrationRequests: Promise<void>[];
}

export interface AppStores {
  pendingLikes: PendingLikesStore;
  preferences: PersistedStore<Preferences>;
  session: PersistedStore<Session>;
  network: StoreApi<{ isConnected: boolean }>;
  push: StoreApi<PushState>;
}

export function createAppStores(): AppStores {
  return {
    pendingLikes: createPendingLikesStore(),
    preferences: createPreferencesStore(),
    session: createSessionStore(),
    network: createStore<{ isConnected: boolean }>(() => ({ isConnected: true })),
    push: createStore<PushState>(() => ({ isRefused: false, registrationRequests: [] })),
  };
}
