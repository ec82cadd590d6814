import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PersistedStore } from './persisted-store';
import { createPreferencesStore, type Preferences } from './preferences-store';
import { createSessionStore, type Session } from './session-store';

export interface AppStores {
  preferences: PersistedStore<Preferences>;
  session: PersistedStore<Session>;
  network: StoreApi<{ isConnected: boolean }>;
  push: StoreApi<{ isRefused: boolean }>;
}

export function createAppStores(): AppStores {
  return {
    preferences: createPreferencesStore(),
    session: createSessionStore(),
    network: createStore<{ isConnected: boolean }>(() => ({ isConnected: true })),
    push: createStore<{ isRefused: boolean }>(() => ({ isRefused: false })),
  };
}
