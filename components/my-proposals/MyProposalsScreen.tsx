import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { StatCard } from '@/components/ui/StatCard';
import { formatNumber } from '@/domain/money';
import { groupProposalsByProject, PROPOSAL_STAGES, type ProposalStage } from '@/domain/sent-proposals';
import { withData } from '@/hooks/loadable';
import { useNow } from '@/hooks/useNow';
import { useSentProposals } from '@/hooks/useSentProposals';
import { spacing } from '@/theme/tokens';

import { MyProposalsSkeleton } from './MyProposalsSkeleton';
import { NoProposalsState } from './NoProposalsState';
import { ProposalDraftsCard } from './ProposalDraftsCard';
import { ProposalGroupCard } from './ProposalGroupCard';
import { STAGE_APPEARANCES } from './stage-appearances';

export function MyProposalsScreen(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const [selectedStage, setSelectedStage] = useState<ProposalStage>('sent');
  const sentProposals = useSentProposals(selectedStage);
  const { data: proposals, counts } = sentProposals;
  const groups = useMemo(() => proposals && groupProposalsByProject(proposals), [proposals]);
  const showsStageCards = selectedStage !== 'sent' || Boolean(proposals?.length);

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('myProposals.title')}
          caption={counts && t('myProposals.total', { amount: formatNumber(counts.sent) })}
        />
      }
      banner={<ConnectionBanner loadable={sentProposals} />}
    >
      <LoadableList
        testID="sent-proposal-list"
        loadable={withData(sentProposals, groups)}
        keyExtractor={(group) => group.latestProposal.projectId}
        renderItem={({ item }) => <ProposalGroupCard group={item} nowMs={nowMs} />}
        ListHeaderComponent={
          <>
            {showsStageCards && (
              <View style={styles.stats}>
                {PROPOSAL_STAGES.map((stage) => (
                  <StatCard
                    key={stage}
                    {...STAGE_APPEARANCES[stage]}
                    label={t(`catalog.proposalBadge.${stage}`)}
                    value={counts ? formatNumber(counts[stage]) : '–'}
                    isSelected={stage === selectedStage}
                    onPress={() => setSelectedStage(stage === selectedStage ? 'sent' : stage)}
                  />
                ))}
              </View>
            )}
            {selectedStage === 'sent' && <ProposalDraftsCard />}
          </>
        }
        onEndReached={sentProposals.loadMore}
        isLoadingMore={sentProposals.isLoadingMore}
        skeleton={<MyProposalsSkeleton />}
        empty={<NoProposalsState stage={selectedStage} onBrowse={() => router.navigate('/rep/feed')} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md },
});
