import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { LIMITS } from '@/domain/limits';
import type { ProposalSelection } from '@/hooks/useProposalSelection';
import { openComparison } from '@/utils/designer-routes';

interface CompareBarProps {
  projectId: string;
  selection: ProposalSelection;
  /** The listed proposals. When they fit in one table, they can be compared without selecting them. */
  listedIds: readonly string[];
}

export function CompareBar({ projectId, selection, listedIds }: CompareBarProps): ReactNode {
  const { t } = useTranslation();
  const { selectedIds, clearSelection } = selection;
  const limit = LIMITS.comparedProposalCount;

  if (selectedIds.length === 0) {
    const canCompareAll = listedIds.length <= limit;
    return (
      <ActionBar>
        <Button
          variant="tinted"
          icon={canCompareAll ? 'git-compare-outline' : 'checkmark-circle-outline'}
          label={
            canCompareAll ? t('compare.all', { count: listedIds.length }) : t('compare.selectHint', { limit })
          }
          isDisabled={!canCompareAll}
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
