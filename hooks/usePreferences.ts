import { useStore } from 'zustand';

import { useStores } from '@/contexts/StoresContext';
import type { Preferences } from '@/stores/preferences-store';

export function usePreferences(): Preferences & {
  updatePreferences: (changes: Partial<Preferences>) => void;
} {
  const { preferences } = useStores();
  return { ...useStore(preferences), updatePreferences: preferences.setState };
}
