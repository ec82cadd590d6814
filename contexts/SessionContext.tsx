import type { User } from '@/domain/user';
import type { Account } from '@/stores/session-store';

import { createRequiredContext } from './create-required-context';

export type SessionState =
  | { phase: 'signedOut' }
  | { phase: 'loadingProfile' | 'profileUnavailable' | 'needsProfile'; account: Account }
  | { phase: 'ready'; account: Account; user: User };

export const [SessionContext, useSession] = createRequiredContext<SessionState>('SessionContext');

/** The signed-in user's profile, for screens behind the root layout's guards. */
export function useCurrentUser(): User {
  const session = useSession();
  if (session.phase !== 'ready')
    throw new Error(`useCurrentUser needs the phase "ready", not "${session.phase}"`);
  return session.user;
}
