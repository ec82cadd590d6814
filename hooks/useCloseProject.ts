import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { LIMITS } from '@/domain/limits';
import { closeProject } from '@/repositories/projects';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

const CLOSURES = {
  completed: { textKey: 'projects.complete', variant: 'default', icon: 'checkmark-done-outline' },
  cancelled: { textKey: 'projects.cancel', variant: 'danger', icon: 'close-circle-outline' },
} as const;
type ClosedStatus = keyof typeof CLOSURES;

/** Asks for confirmation, then completes or cancels the project. */
export function useCloseProject(projectId: string): AsyncAction<[ClosedStatus]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const confirm = useConfirm();
  const showToast = useToast();

  return useAsyncAction(async (status: ClosedStatus) => {
    const { textKey, variant, icon } = CLOSURES[status];
    const isConfirmed = await confirm({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, { hours: LIMITS.cancellationRefundHours }),
      confirmLabel: t(`${textKey}.confirm`),
      cancelLabel: t('projects.keepOpen'),
      variant,
      icon,
    });
    if (!isConfirmed) return;
    await closeProject(firebase, { projectId, status });
    showToast({ tone: 'success', message: t(`${textKey}.done`) });
  });
}
