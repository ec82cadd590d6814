import { useEffect, useEffectEvent } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';

import { useIsOffline } from './useIsOffline';
import { usePreferences } from './usePreferences';
import { useUpdateUser } from './useProfileRequests';

/** Makes pushes use this phone's language. It ignores changes from the server, or two phones would alternate. */
export function useLanguageSync(): void {
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const { language } = usePreferences();
  const isOffline = useIsOffline();

  const saveLanguage = useEffectEvent(() => {
    // A failed write is tried again at the next start.
    if (user.language !== language) updateUser({ language }).catch(() => undefined);
  });

  useEffect(() => {
    if (!isOffline) saveLanguage();
  }, [language, isOffline]);
}
