import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

/** What a designer sees in place of a project that was deleted or is not theirs. */
export function ProjectGone(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="folder-open-outline"
      tone="neutral"
      title={t('projects.gone.title')}
      message={t('projects.gone.message')}
      action={{ label: t('projects.gone.action'), onPress: () => router.dismissTo('/designer/projects') }}
    />
  );
}
