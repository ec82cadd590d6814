import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the stored state has been read, or has proved unreadable. */
  hydration: Promise<void>;
}

/** A small store kept in AsyncStorage under `name`. Stored state that fails `schema` gives way to `initialState`. */
export function createPersistedStore<State>(
  name: string,
  schema: z.ZodType<State>,
  initialState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (storedState, currentState) => schema.safeParse(storedState).data ?? currentState,
      skipHydration: true,
    }),
  );
  return { ...store, hydration: Promise.resolve(store.persist.rehydrate()) };
}
