import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useBindings } from '@/contexts/BindingsContext';
import { useToast } from '@/contexts/ToastContext';
import { saveImageToPhotos } from '@/services/media-files';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Saves the image at a storage path or URL to the phone's photos, and reports the outcome in a toast. */
export function useSaveImage(): AsyncAction<[path: string]> {
  const { t } = useTranslation();
  const bindings = useBindings();
  const showToast = useToast();

  return useAsyncAction(async (path: string) => {
    const outcome = await saveImageToPhotos(bindings, path).catch(() => 'failed');
    if (outcome === 'saved') showToast({ message: t('viewer.saved') });
    else if (outcome === 'failed') showToast({ tone: 'error', message: t('viewer.saveFailed') });
    else
      showToast({
        tone: 'error',
        message: t('viewer.saveDenied'),
        action: { label: t('common.openSettings'), onPress: () => void Linking.openSettings() },
      });
  });
}
