import { useEffect, useLayoutEffect } from 'react';
import { Linking } from 'react-native';

import { closePortals } from '@/components/ui/PortalHost';
import { useSession } from '@/contexts/SessionContext';

/** Closes open sheets and dialogs when a link or a sign-out replaces the screen under them. */
export function useClosePortals(): void {
  const isSignedOut = useSession().phase === 'signedOut';

  useLayoutEffect(() => {
    if (isSignedOut) closePortals();
  }, [isSignedOut]);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', closePortals);
    return () => subscription.remove();
  }, []);
}
