import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import type { PushMessage } from '@/services/bindings';

import { useOpenNotification } from './useOpenNotification';

const SIGNED_IN_SEGMENTS: (string | undefined)[] = ['designer', 'rep', '(shared)', 'legal'];

/** Opens a tapped push after calling `onBeforeOpen`, and shows a push that arrives in the foreground as a toast. */
export function usePushHandlers(onBeforeOpen: () => void): void {
  const { t } = useTranslation();
  const { pushService } = useBindings();
  const user = useCurrentUser();
  const showToast = useToast();
  const openNotification = useOpenNotification();
  // On a cold start, the redirect to Home would replace a screen that was opened before it.
  const hasReachedHome = SIGNED_IN_SEGMENTS.includes(useSegments()[0]);

  const handleOpen = useEffectEvent(({ data }: PushMessage) => {
    if (data.userId !== user.id) return;
    onBeforeOpen();
    openNotification(data);
  });
  const handleReceive = useEffectEvent((message: PushMessage) => {
    if (message.data.userId !== user.id) return;
    showToast({
      tone: 'info',
      message: message.title,
      action: { label: t('inbox.view'), onPress: () => handleOpen(message) },
    });
  });

  useEffect(() => pushService.onReceive((message) => handleReceive(message)), [pushService]);
  useEffect(
    () => (hasReachedHome ? pushService.onOpen((message) => handleOpen(message)) : undefined),
    [pushService, hasReachedHome],
  );
}
