import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useBlockedReps } from '@/hooks/useBlockedReps';
import { useIsOffline } from '@/hooks/useIsOffline';

import { BlockedRepRow } from './BlockedRepRow';

export function BlockedRepsScreen(): ReactNode {
  const { t } = useTranslation();
  const blocks = useBlockedReps();
  const isOffline = useIsOffline();
  const hasBlocks = blocks.status === 'ready' && blocks.data.length > 0;

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('blocks.title')} />}
      banner={<ConnectionBanner loadable={blocks} />}
    >
      <LoadableList
        loadable={blocks}
        keyExtractor={({ id }) => id}
        // The key keeps a recycled row from showing another rep's pending request.
        renderItem={({ item }) => <BlockedRepRow key={item.id} block={item} />}
        ListHeaderComponent={
          hasBlocks ? (
            <Notice
              tone="neutral"
              message={t(isOffline ? 'common.offline.actionDisabled' : 'blocks.explanation')}
            />
          ) : null
        }
        skeleton={<RowSkeleton count={3} />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
