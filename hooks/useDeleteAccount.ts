import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useToast } from '@/contexts/ToastContext';
import { endLogin } from '@/repositories/auth';
import { deleteAccount } from '@/repositories/users';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

export function useDeleteAccount(): AsyncAction<[]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const showToast = useToast();

  return useAsyncAction(async () => {
    await deleteAccount(firebase);
    await endLogin(firebase);
    showToast({ message: t('settings.deletion.done') });
  });
}
