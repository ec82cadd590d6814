import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const displayedTitle = title ?? t('common.loadError.title');
  useAnnouncement(displayedTitle);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      categories={['ceiling', 'stone', 'wallcovering']}
      title={displayedTitle}
      message={message ?? t('common.loadError.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
