import { useEffect, useState } from 'react';

import { useBindings } from '@/contexts/BindingsContext';
import { useSession } from '@/contexts/SessionContext';
import { subscribeToLogin } from '@/repositories/auth';
import { createUserSource } from '@/repositories/users';

import { useSubscription } from './useSubscription';

/**
 * Whether the session's phase can decide which routes are allowed. The app starts from saved copies, which lack a
 * login or a profile that was created just before the app was killed. So Auth must confirm `signedOut`, and the
 * server, when it can be reached, must confirm `needsProfile`.
 */
export function useIsSessionSettled(): boolean {
  const { firebase } = useBindings();
  const session = useSession();
  const profile = useSubscription(
    session.phase === 'needsProfile' ? createUserSource(session.account.userId) : null,
  );
  const [isAuthSignedOut, setIsAuthSignedOut] = useState(false);

  useEffect(() => subscribeToLogin(firebase, (login) => setIsAuthSignedOut(login === null)), [firebase]);

  switch (session.phase) {
    case 'signedOut':
      return isAuthSignedOut;
    case 'needsProfile':
      return profile.isFresh || profile.isOffline;
    case 'ready':
      return true;
    case 'loadingProfile':
    case 'profileUnavailable':
      return false;
  }
}
