import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { Divider } from '@/components/ui/Divider';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatNumber } from '@/domain/money';
import type { Proposal } from '@/domain/proposal';
import { useFormatters } from '@/hooks/useFormatters';
import { useSentProposals } from '@/hooks/useSentProposals';
import { spacing } from '@/theme/tokens';

import { NoProposalsState } from './NoProposalsState';
import { ProposalProjectHeading } from './ProposalProjectHeading';
import { SentProposalRow } from './SentProposalRow';

const TABS = ['sent', 'accepted'] as const;

export function RepHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('sent');
  const sentProposals = useSentProposals(tab);
  const { counts } = sentProposals;
  const options = TABS.map((value) => {
    const label = t(`myProposals.history.${value}`);
    return { value, label: counts ? `${label} ${formatNumber(counts[value])}` : label };
  });

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('history.title')} caption={t('myProposals.history.caption')} />}
      banner={<ConnectionBanner loadable={sentProposals} />}
    >
      <LoadableList
        loadable={sentProposals}
        keyExtractor={(proposal) => proposal.id}
        renderItem={({ item }) => <HistoryCard proposal={item} />}
        ListHeaderComponent={<SegmentedControl options={options} value={tab} onChange={setTab} />}
        ListHeaderComponentStyle={styles.tabs}
        onEndReached={sentProposals.loadMore}
        isLoadingMore={sentProposals.isLoadingMore}
        skeleton={<RowSkeleton />}
        empty={<NoProposalsState stage={tab} onBrowse={() => router.dismissTo('/rep/feed')} />}
      />
    </ScreenFrame>
  );
}

const HistoryCard = memo(function HistoryCard({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card style={styles.card}>
      <ProposalProjectHeading
        proposal={proposal}
        detail={t('myProposals.history.sentOn', { date: formatDate(proposal.createdAt) })}
        showsOpenStatus
      />
      <Divider />
      <SentProposalRow proposal={proposal} />
    </Card>
  );
});

const styles = StyleSheet.create({
  tabs: { marginBottom: spacing.md },
  card: { gap: 10, marginBottom: spacing.md, paddingVertical: spacing.md },
});
