import { isSameMonth } from 'date-fns/isSameMonth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TabHeader } from '@/components/layout/TabHeader';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import type { LedgerEntry } from '@/domain/wallet';
import { useLedger } from '@/hooks/useLedger';
import { spacing } from '@/theme/tokens';

import { BalanceCard } from './BalanceCard';
import { LedgerRow } from './LedgerRow';

const FILTERS = ['all', 'recharge', 'spend', 'refund'] as const;

function areInSameMonth(entry: LedgerEntry, otherEntry: LedgerEntry | undefined): boolean {
  return otherEntry !== undefined && isSameMonth(entry.createdAt, otherEntry.createdAt);
}

export function WalletScreen({ hasBackButton = false }: { hasBackButton?: boolean }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const ledger = useLedger(filter === 'all' ? null : filter);
  const titles = { title: t('wallet.title'), caption: t('wallet.caption') };

  return (
    <ScreenFrame
      header={hasBackButton ? <ScreenHeader {...titles} /> : <TabHeader {...titles} hidesBalance />}
      banner={<ConnectionBanner loadable={ledger} />}
    >
      <LoadableList
        testID="ledger-list"
        loadable={ledger}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <LedgerRow
            entry={item}
            isFirstOfMonth={!areInSameMonth(item, ledger.data?.[index - 1])}
            isLastOfMonth={!areInSameMonth(item, ledger.data?.[index + 1])}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <BalanceCard />
            <ChipRow>
              {FILTERS.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  label={t(`wallet.filter.${option}`)}
                  isSelected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipRow>
          </View>
        }
        onEndReached={ledger.loadMore}
        isLoadingMore={ledger.isLoadingMore}
        skeleton={<RowSkeleton count={4} thumbnailSize={42} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            tone="points"
            title={t(`wallet.empty.${filter}.title`)}
            message={t(`wallet.empty.${filter}.message`)}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.xs },
});
