import { useDrafts } from '@/contexts/DraftsContext';

/** Returns the function that removes the account's drafts and their files from this phone, also after sign-out. */
export function useDiscardAllDrafts(): () => Promise<void> {
  const { manager } = useDrafts();
  return () => manager.discardAllDrafts();
}
