import { useDraftState } from './useDraftState';

/** How many drafts of projects and proposals exist only on this phone. They stay on it after sign-out. */
export function useUnsyncedDraftCount(): number {
  return useDraftState(
    ({ draftsById }) => Object.values(draftsById).filter(({ editedAt }) => editedAt !== null).length,
  );
}
