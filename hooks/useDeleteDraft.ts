import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useDrafts } from '@/contexts/DraftsContext';
import { useToast } from '@/contexts/ToastContext';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useIsOffline } from './useIsOffline';

/** Asks for confirmation, then deletes a project draft. Offline, only a draft that never synced can be deleted. */
export function useDeleteDraft(onDeleted?: () => void): AsyncAction<[projectId: string]> {
  const { t } = useTranslation();
  const { sync } = useDrafts();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOffline = useIsOffline();

  return useAsyncAction(async (projectId: string) => {
    if (isOffline && sync.isOnServer(projectId)) {
      showToast({ tone: 'info', message: t('common.offline.actionDisabled') });
      return;
    }
    const isConfirmed = await confirm({
      title: t('projectEditor.delete.title'),
      message: t('projectEditor.delete.message'),
      confirmLabel: t('common.delete'),
      variant: 'danger',
      icon: 'trash-outline',
    });
    if (!isConfirmed) return;
    await sync.deleteDraft(projectId);
    showToast({ tone: 'success', message: t('projectEditor.delete.done') });
    onDeleted?.();
  });
}
