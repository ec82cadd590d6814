import { useEffect, useMemo } from 'react';

import { useBindings } from '@/contexts/BindingsContext';
import type { SessionState } from '@/contexts/SessionContext';
import { isSessionValid } from '@/domain/user';
import { endLogin, getAuthTimeSeconds } from '@/repositories/auth';
import { createUserSource } from '@/repositories/users';
import type { Account } from '@/stores/session-store';

import { useSubscription } from './useSubscription';

/** Follows the account's `users` document, and signs out when that shows the login has been revoked. */
export function useSessionState(account: Account | null): SessionState {
  const { firebase } = useBindings();
  const profile = useSubscription(account === null ? null : createUserSource(account.userId));
  const { status, data: user, isFresh } = profile;
  const isUnreadable = profile.status === 'error' && profile.errorCode === 'forbidden';

  useEffect(() => {
    if (isUnreadable) void endLogin(firebase);
  }, [firebase, isUnreadable]);

  useEffect(() => {
    if (!isFresh || !user) return;
    getAuthTimeSeconds(firebase).then(
      async (authTimeSeconds) => {
        if (authTimeSeconds !== null && !isSessionValid(user, authTimeSeconds)) await endLogin(firebase);
      },
      // Auth signs out by itself when it cannot refresh a revoked token. Other failures leave the login as it is.
      () => undefined,
    );
  }, [firebase, isFresh, user]);

  return useMemo(() => {
    if (account === null) return { phase: 'signedOut' };
    if (status === 'error') return { phase: 'profileUnavailable', account };
    if (user === undefined) return { phase: 'loadingProfile', account };
    return user === null ? { phase: 'needsProfile', account } : { phase: 'ready', account, user };
  }, [account, status, user]);
}
