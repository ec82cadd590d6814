import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/contexts/ToastContext';

import { useAsyncAction } from './useAsyncAction';

/** Returns a function that opens a `tel:` or `mailto:` `url`, or copies `contact` when no app can open it. */
export function useOpenContact(): (url: string, contact: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();

  return useAsyncAction(async (url: string, contact: string) => {
    try {
      await Linking.openURL(url);
    } catch {
      await setStringAsync(contact);
      showToast({ tone: 'info', message: t('proposals.rep.copied', { contact }) });
    }
  }).run;
}
