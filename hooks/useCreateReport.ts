import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useToast } from '@/contexts/ToastContext';
import type { CallableInput } from '@/domain/callables';
import { createReport } from '@/repositories/reports';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Sends a report to the back office. The caller shows `errorMessage`. */
export function useCreateReport(onSent: () => void): AsyncAction<[CallableInput<'createReport'>]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const showToast = useToast();

  return useAsyncAction(async (input: CallableInput<'createReport'>) => {
    await createReport(firebase, input);
    showToast({ message: t('reports.sent') });
    onSent();
  }, 'inline');
}
