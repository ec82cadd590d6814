import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useSession } from '@/contexts/SessionContext';
import { useStores } from '@/contexts/StoresContext';
import { endLogin } from '@/repositories/auth';
import { registerPushToken } from '@/repositories/users';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useUnsyncedDraftCount } from './useUnsyncedDraftCount';

/** Signs out after clearing the push token, so the phone's next user gets none of this account's pushes. */
export function useSignOut(): AsyncAction<[]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const session = useSession();
  const { push } = useStores();
  const confirm = useConfirm();
  const unsyncedDraftCount = useUnsyncedDraftCount();

  function confirmSignOut(): Promise<boolean> {
    return confirm({
      title: t('settings.unsynced.title'),
      message: t('settings.unsynced.message'),
      confirmLabel: t('settings.signOut'),
      icon: 'cloud-offline-outline',
    });
  }

  /** The profile shows a new token only some time after its request. */
  async function clearPushToken(): Promise<void> {
    const { registrationRequests } = push.getState();
    const hasStoredToken = session.phase === 'ready' && session.user.pushToken !== null;
    if (!hasStoredToken && registrationRequests.length === 0) return;
    await Promise.allSettled(registrationRequests);
    await registerPushToken(firebase, null);
  }

  return useAsyncAction(async () => {
    if (unsyncedDraftCount > 0 && !(await confirmSignOut())) return;
    await clearPushToken();
    await endLogin(firebase);
  });
}
