import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const title = t('common.loadError.title');
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      categories={['ceiling', 'stone', 'wallcovering']}
      title={title}
      message={t('common.loadError.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
