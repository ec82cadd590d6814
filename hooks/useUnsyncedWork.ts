import { useStore } from 'zustand';

import { useDrafts } from '@/contexts/DraftsContext';

/** How many drafts of projects and proposals exist only on this phone. They stay on it after sign-out. */
export function useUnsyncedWork(): number {
  return useStore(
    useDrafts().manager.store.state,
    ({ draftsById }) => Object.values(draftsById).filter(({ editedAt }) => editedAt !== null).length,
  );
}
