import { useBindings } from '@/contexts/BindingsContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Profile } from '@/domain/user';
import { createProfile, updateUser, type UserChanges } from '@/repositories/users';

import { usePreferences } from './usePreferences';

/** Returns the function that creates the profile of a user who has accepted the terms. */
export function useCreateProfile(): (profile: Profile) => Promise<void> {
  const { firebase } = useBindings();
  const { language } = usePreferences();
  return (profile) => createProfile(firebase, { profile, language, hasAcceptedTerms: true });
}

/** Returns the function that changes the user's document. Screens show the change at once. */
export function useUpdateUser(): (changes: UserChanges) => Promise<void> {
  const { firebase } = useBindings();
  const { id } = useCurrentUser();
  return (changes) => updateUser(firebase, id, changes);
}
