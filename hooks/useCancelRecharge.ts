import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { cancelRecharge } from '@/repositories/ledger';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Asks for confirmation, and then cancels a pending recharge. */
export function useCancelRecharge(): AsyncAction<[entryId: string]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const confirm = useConfirm();
  const showToast = useToast();

  return useAsyncAction(async (entryId: string) => {
    const isConfirmed = await confirm({
      variant: 'danger',
      title: t('wallet.cancel.title'),
      message: t('wallet.cancel.message'),
      confirmLabel: t('wallet.cancel.confirm'),
      cancelLabel: t('wallet.cancel.keep'),
    });
    if (!isConfirmed) return;
    await cancelRecharge(firebase, entryId);
    showToast({ message: t('wallet.cancel.done') });
  });
}
