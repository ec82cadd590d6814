import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useToast } from '@/contexts/ToastContext';
import { openStoredPdf } from '@/services/media-files';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Opens a stored PDF in the phone's viewer. */
export function useOpenPdf(): AsyncAction<[path: string, fileName: string]> {
  const { t } = useTranslation();
  const bindings = useBindings();
  const showToast = useToast();

  return useAsyncAction((path: string, fileName: string) =>
    openStoredPdf(bindings, path, fileName).catch(() =>
      showToast({ tone: 'error', message: t('viewer.pdfFailed') }),
    ),
  );
}
