import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DetailPlaceholder } from '@/components/data/DetailPlaceholder';
import { ActionBar } from '@/components/layout/ActionBar';
import { DetailFrame } from '@/components/layout/DetailFrame';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { ProposalCarousel } from '@/components/media/ProposalCarousel';
import { ProposalFacts } from '@/components/proposals/ProposalFacts';
import { ProposalHeading } from '@/components/proposals/ProposalHeading';
import { QuoteBreakdown } from '@/components/quotes/QuoteBreakdown';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { getRequirement } from '@/domain/project';
import { getProposalBadge, type Proposal } from '@/domain/proposal';
import { isProposalProjectOpen } from '@/domain/sent-proposals';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRepProject } from '@/hooks/useRepProject';
import { useSentProposal } from '@/hooks/useSentProposal';
import { useWithdrawProposal } from '@/hooks/useWithdrawProposal';

import { ProposalActivity } from './ProposalActivity';
import { ProposalProjectHeading } from './ProposalProjectHeading';
import { STAGE_APPEARANCES } from './stage-appearances';

const BADGE_APPEARANCES = {
  ...STAGE_APPEARANCES,
  blocked: { icon: 'ban-outline', tone: 'danger' },
  withdrawn: { icon: 'arrow-undo-outline', tone: 'warning' },
} as const;

/** Proposal Detail for the rep who sent it. */
export function SentProposalScreen({ proposalId }: { proposalId: string }): ReactNode {
  const { t } = useTranslation();
  const loadable = useSentProposal(proposalId);
  const proposal = loadable.data;

  if (!proposal)
    return (
      <DetailPlaceholder
        loadable={loadable}
        unavailable={
          <EmptyState
            icon="document-outline"
            tone="neutral"
            title={t('proposals.gone.title')}
            action={{ label: t('myProposals.title'), onPress: () => router.dismissTo('/rep/proposals') }}
          />
        }
      />
    );
  return (
    <DetailFrame
      title={proposal.productName}
      banner={<ConnectionBanner loadable={loadable} />}
      footer={
        proposal.status === 'sent' && proposal.refundedAt === null && <WithdrawBar proposal={proposal} />
      }
    >
      {(scrollProps) => (
        <ScrollView {...scrollProps}>
          <SentProposalDetails proposal={proposal} />
        </ScrollView>
      )}
    </DetailFrame>
  );
}

function SentProposalDetails({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const { data: project } = useRepProject(isProposalProjectOpen(proposal) ? proposal.projectId : null);
  const badge = getProposalBadge(proposal);
  const { quotedRequirement } = proposal;
  const isRefundedByCancellation = proposal.refundedAt !== null && proposal.status !== 'withdrawn';

  return (
    <DetailHeader hero={<ProposalCarousel proposal={proposal} />}>
      <ProposalHeading proposal={proposal} />
      {isRefundedByCancellation ? (
        <Notice
          tone="points"
          icon="return-down-back-outline"
          message={t('myProposals.explanation.refunded', { count: proposal.pointsSpent })}
        />
      ) : (
        <Notice {...BADGE_APPEARANCES[badge]} message={t(`myProposals.explanation.${badge}`)} />
      )}
      <Card>
        <ProposalProjectHeading proposal={proposal} showsOpenStatus />
      </Card>
      <QuoteBreakdown
        pricing={proposal}
        requirement={project ? getRequirement(project, proposal.category) : quotedRequirement}
        quotedRequirement={quotedRequirement}
      />
      <ProposalFacts proposal={proposal} />
      <ProposalActivity proposal={proposal} />
    </DetailHeader>
  );
}

function WithdrawBar({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const withdraw = useWithdrawProposal();
  const refundHint = t('myProposals.withdraw.hint', { count: proposal.pointsSpent });

  return (
    <ActionBar hint={isOffline ? t('common.offline.actionDisabled') : refundHint}>
      <Button
        variant="dangerTinted"
        icon="arrow-undo-outline"
        label={t('myProposals.withdraw.action')}
        isDisabled={isOffline}
        isLoading={withdraw.isPending}
        onPress={() => withdraw.run(proposal)}
      />
    </ActionBar>
  );
}
