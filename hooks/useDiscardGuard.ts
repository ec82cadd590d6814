import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';

/** Asks before the back arrow, a swipe or hardware back leaves a form that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isDiscarded, ({ repeat }) => {
    void confirm({
      title: t('profile.discard.title'),
      message: t('profile.discard.message'),
      confirmLabel: t('profile.discard.confirm'),
      cancelLabel: t('profile.discard.cancel'),
      variant: 'danger',
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      setIsDiscarded(true);
      repeat();
    });
  });
}
