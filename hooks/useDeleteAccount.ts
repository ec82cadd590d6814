import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useToast } from '@/contexts/ToastContext';
import { endLogin } from '@/repositories/auth';
import { deleteAccount } from '@/repositories/users';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useDiscardAllDrafts } from './useDiscardAllDrafts';

export function useDeleteAccount(): AsyncAction<[]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const showToast = useToast();
  const discardAllDrafts = useDiscardAllDrafts();

  return useAsyncAction(async () => {
    await deleteAccount(firebase);
    await Promise.all([endLogin(firebase), discardAllDrafts()]);
    showToast({ message: t('settings.deletion.done') });
  });
}
