import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/layout/MessageScreen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('auth.notFound.title')}
      message={t('auth.notFound.message')}
      action={{ label: t('auth.notFound.action'), onPress: () => router.replace('/') }}
    />
  );
}
