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
import {
  groupProposalsByProject,
  hasReachedStage,
  PROPOSAL_STAGES,
  type ProposalStage,
} from '@/domain/sent-proposals';
import { withData } from '@/hooks/loadable';
import { useNow } from '@/hooks/useNow';
import { useSentProposals } from '@/hooks/useSentProposals';
import { spacing } from '@/theme/tokens';

import { MyProposalsSkeleton } from './MyProposalsSkeleton';
import { NoProposalsState } from './NoProposalsState';
import { ProposalGroupCard } from './ProposalGroupCard';
import { STAGE_APPEARANCES } from './stage-appearances';

export function MyProposalsScreen(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const sentProposals = useSentProposals();
  const proposals = sentProposals.data;
  const [selectedStage, setSelectedStage] = useState<ProposalStage>('sent');
  const groups = useMemo(
    () =>
      proposals &&
      groupProposalsByProject(proposals.filter((proposal) => hasReachedStage(proposal, selectedStage))),
    [proposals, selectedStage],
  );

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('myProposals.title')}
          caption={proposals && t('myProposals.total', { amount: formatNumber(proposals.length) })}
        />
      }
      banner={<ConnectionBanner loadable={sentProposals} />}
    >
      <LoadableList
        loadable={withData(sentProposals, groups)}
        keyExtractor={(group) => group.latestProposal.projectId}
        renderItem={({ item }) => <ProposalGroupCard group={item} nowMs={nowMs} />}
        ListHeaderComponent={
          proposals?.length ? (
            <View style={styles.stats}>
              {PROPOSAL_STAGES.map((stage) => (
                <StatCard
                  key={stage}
                  {...STAGE_APPEARANCES[stage]}
                  label={t(`catalog.proposalBadge.${stage}`)}
                  value={formatNumber(
                    proposals.filter((proposal) => hasReachedStage(proposal, stage)).length,
                  )}
                  isSelected={stage === selectedStage}
                  onPress={() => setSelectedStage(stage === selectedStage ? 'sent' : stage)}
                />
              ))}
            </View>
          ) : null
        }
        skeleton={<MyProposalsSkeleton />}
        empty={<NoProposalsState stage={selectedStage} onBrowse={() => router.navigate('/rep/feed')} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md },
});
