import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailPlaceholder } from '@/components/data/DetailPlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { assessProposals } from '@/domain/quote-comparison';
import { useLeaveScreen } from '@/hooks/useLeaveScreen';
import { useProject } from '@/hooks/useProject';
import { useProjectProposals } from '@/hooks/useProjectProposals';
import { useReceivedProposal } from '@/hooks/useReceivedProposal';
import { useToday } from '@/hooks/useToday';
import { navigateBack } from '@/utils/navigate-back';

import { ProposalDetail } from './ProposalDetail';

export function ProposalDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ proposalId: string; projectId?: string }>();
  const proposal = useReceivedProposal(params.proposalId, params.projectId ?? null);
  const projectId = proposal.data?.projectId ?? null;
  const project = useProject(projectId);
  const projectProposals = useProjectProposals(projectId);
  const today = useToday();
  const leaveScreen = useLeaveScreen();

  // The proposal is priced at once, and ranked when the project's other proposals have loaded.
  const otherProposals = (projectProposals.data ?? []).filter(({ id }) => id !== params.proposalId);
  const assessed =
    proposal.data && project.data
      ? assessProposals([proposal.data, ...otherProposals], project.data, today).find(
          (candidate) => candidate.proposal.id === params.proposalId,
        )
      : undefined;

  if (assessed && project.data) {
    return (
      <ProposalDetail
        key={params.proposalId}
        project={project.data}
        assessed={assessed}
        loadable={proposal}
        onBlocked={leaveScreen}
      />
    );
  }
  return (
    <DetailPlaceholder
      loadable={proposal.data ? project : proposal}
      unavailable={
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t('proposals.gone.title')}
          message={t('proposals.gone.message')}
          action={{ label: t('proposals.gone.action'), onPress: navigateBack }}
        />
      }
    />
  );
}
