import type { ReactNode } from 'react';

import { closePortals } from '@/components/ui/PortalHost';
import { useIsProfileFresh } from '@/hooks/useIsProfileFresh';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { usePushHandlers } from '@/hooks/usePushHandlers';
import { usePushRegistration } from '@/hooks/usePushRegistration';

/** What runs on every screen while a user with a profile is signed in. */
export function AccountEffects(): ReactNode {
  usePushRegistration();
  usePushHandlers(closePortals);
  // When a write is acknowledged before the listener's first snapshot, Firestore discards that snapshot as outdated
  // and reports the profile as missing, on which the guards would leave the current screen.
  return useIsProfileFresh() && <LanguageSync />;
}

function LanguageSync(): null {
  useLanguageSync();
  return null;
}
