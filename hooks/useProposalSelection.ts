import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/contexts/ToastContext';
import { LIMITS } from '@/domain/limits';
import { selectProposals, type AssessedProposal } from '@/domain/quote-comparison';

export interface ProposalSelection {
  /** In the order of selection. A proposal that was withdrawn or hidden since is left out. */
  selectedIds: string[];
  /** Keeps its identity while the selection is unchanged, so that memoized rows do not render again. */
  toggleSelection: (proposalId: string) => void;
  clearSelection: () => void;
}

/** The proposals that the designer has ticked for comparison, out of `proposals`. */
export function useProposalSelection(proposals: readonly AssessedProposal[]): ProposalSelection {
  const { t } = useTranslation();
  const showToast = useToast();
  const [storedIds, setStoredIds] = useState<string[]>([]);
  const selectedIds = selectProposals(proposals, storedIds).map(({ proposal }) => proposal.id);
  if (selectedIds.length !== storedIds.length) setStoredIds(selectedIds);

  const toggleSelection = useCallback(
    (proposalId: string) => {
      const limit = LIMITS.comparedProposalCount;
      if (storedIds.includes(proposalId)) setStoredIds(storedIds.filter((id) => id !== proposalId));
      else if (storedIds.length < limit) setStoredIds([...storedIds, proposalId]);
      else showToast({ tone: 'info', message: t('compare.limit', { limit }) });
    },
    [showToast, storedIds, t],
  );

  return { selectedIds, toggleSelection, clearSelection: () => setStoredIds([]) };
}
