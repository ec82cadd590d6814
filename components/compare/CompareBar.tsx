import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { LIMITS } from '@/domain/limits';
import { canCompareAll } from '@/domain/proposal-filter';
import type { AssessedProposal } from '@/domain/quote-comparison';
import type { ProposalSelection } from '@/hooks/useProposalSelection';
import { openComparison } from '@/utils/designer-routes';

interface CompareBarProps {
  projectId: string;
  selection: ProposalSelection;
  /** When these fit in one table, they can be compared without selecting them. */
  listedProposals: readonly AssessedProposal[];
}

export function CompareBar({ projectId, selection, listedProposals }: CompareBarProps): ReactNode {
  const { t } = useTranslation();
  const { selectedIds, clearSelection } = selection;
  const limit = LIMITS.comparedProposalCount;

  if (selectedIds.length === 0) {
    const isListComparable = canCompareAll(listedProposals);
    const listedIds = listedProposals.map(({ proposal }) => proposal.id);
    return (
      <ActionBar>
        <Button
          variant="tinted"
          icon={isListComparable ? 'git-compare-outline' : 'add-circle-outline'}
          label={
            isListComparable
              ? t('compare.all', { count: listedIds.length })
              : t('compare.selectHint', { limit })
          }
          isDisabled={!isListComparable}
          onPress={() => openComparison(projectId, listedIds)}
        />
      </ActionBar>
    );
  }

  const canCompare = selectedIds.length > 1;
  return (
    <ActionBar>
      <Button variant="outline" label={t('compare.clear')} onPress={clearSelection} />
      <Button
        icon="git-compare-outline"
        label={canCompare ? t('compare.selected', { count: selectedIds.length }) : t('compare.selectAnother')}
        isDisabled={!canCompare}
        onPress={() => openComparison(projectId, selectedIds)}
      />
    </ActionBar>
  );
}
