import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useHasUnreadEntries } from '@/hooks/useHasUnreadEntries';
import { useInbox, useMarkAllRead } from '@/hooks/useInbox';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useOpenNotification } from '@/hooks/useOpenNotification';

import { InboxRow } from './InboxRow';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const inbox = useInbox();
  const hasUnreadEntries = useHasUnreadEntries();
  const markAllRead = useMarkAllRead();
  const openNotification = useOpenNotification();
  const isOffline = useIsOffline();

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('inbox.title')}
          right={
            hasUnreadEntries && (
              <Button
                variant="text"
                label={t('inbox.markAllRead')}
                isLoading={markAllRead.isPending}
                isDisabled={isOffline}
                accessibilityHint={isOffline ? t('common.offline.actionDisabled') : undefined}
                onPress={markAllRead.run}
              />
            )
          }
        />
      }
      banner={<ConnectionBanner loadable={inbox} />}
    >
      <LoadableList
        testID="inbox-list"
        loadable={inbox}
        skeleton={<RowSkeleton count={6} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.empty.title')}
            message={t(`inbox.empty.${role}`)}
            action={{
              label: t('inbox.empty.action'),
              onPress: () => router.dismissTo(role === 'rep' ? '/rep/feed' : '/designer/projects'),
            }}
          />
        }
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <InboxRow entry={item} onOpen={openNotification} />}
        isLoadingMore={inbox.isLoadingMore}
        onEndReached={inbox.loadMore}
      />
    </ScreenFrame>
  );
}
