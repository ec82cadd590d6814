import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Project } from '@/domain/project';
import type { ProposalFilter } from '@/domain/proposal-filter';

interface ProposalListEmptyProps {
  project: Project;
  /** Whether the project has proposals that `filter` leaves out. */
  hasProposals: boolean;
  filter: ProposalFilter;
  onClearFilter: () => void;
}

export function ProposalListEmpty({
  project,
  hasProposals,
  filter,
  onClearFilter,
}: ProposalListEmptyProps): ReactNode {
  const { t } = useTranslation();

  if (hasProposals) {
    return (
      <EmptyState
        icon={filter.isLikedOnly ? 'heart-outline' : 'funnel-outline'}
        tone={filter.isLikedOnly ? 'like' : 'primary'}
        title={t('proposals.empty.filteredTitle')}
        message={t(filter.isLikedOnly ? 'proposals.empty.likedMessage' : 'proposals.empty.categoryMessage')}
        secondaryAction={{ label: t('proposals.empty.showAll'), onPress: onClearFilter }}
      />
    );
  }
  const phase = project.status === 'open' ? 'open' : 'closed';
  return (
    <EmptyState
      icon="mail-open-outline"
      title={t(`proposals.empty.${phase}Title`)}
      message={t(`proposals.empty.${phase}Message`)}
    />
  );
}
