import { useTranslation } from 'react-i18next';

import { useDrafts } from '@/contexts/DraftsContext';
import { useToast } from '@/contexts/ToastContext';
import { isBlankDraft } from '@/domain/draft';
import { navigateBack } from '@/utils/navigate-back';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useIsOffline } from './useIsOffline';

/** Confirms that a project draft is stored and leaves its editor, which lets it sync. */
export function useSaveDraft(draftId: string): AsyncAction<[]> {
  const { t } = useTranslation();
  const { store } = useDrafts().manager;
  const showToast = useToast();
  const isOffline = useIsOffline();

  return useAsyncAction(async () => {
    const draft = store.getDraft(draftId);
    if (!draft || isBlankDraft(draft)) {
      showToast({ tone: 'info', message: t('projectEditor.nothingToSave') });
      return;
    }
    await store.flush();
    if (store.state.getState().hasWriteFailed)
      showToast({ tone: 'error', message: t('media.draftNotSaved') });
    else
      showToast({
        tone: 'success',
        message: t(`projectEditor.${isOffline ? 'draftSavedOffline' : 'draftSaved'}`),
      });
    navigateBack();
  });
}
