import { useBindings } from '@/contexts/BindingsContext';
import { useSession } from '@/contexts/SessionContext';
import { endLogin } from '@/repositories/auth';
import { registerPushToken } from '@/repositories/users';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Signs out after clearing the push token, so the phone's next user gets none of this account's pushes. */
export function useSignOut(): AsyncAction<[]> {
  const { firebase } = useBindings();
  const session = useSession();

  return useAsyncAction(async () => {
    if (session.phase === 'ready' && session.user.pushToken !== null) await registerPushToken(firebase, null);
    await endLogin(firebase);
  });
}
