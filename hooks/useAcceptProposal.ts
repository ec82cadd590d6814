import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useToast } from '@/contexts/ToastContext';
import type { Proposal } from '@/domain/proposal';
import { acceptProposal } from '@/repositories/proposals';
import { playSuccessHaptic } from '@/utils/haptics';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

interface AcceptChoice {
  acceptedOption: string | null;
  replacedProposalId: string | null;
}

/** Accepts `proposal`, or changes its option if it is accepted already. The caller shows `errorMessage`. */
export function useAcceptProposal(proposal: Proposal, onAccepted: () => void): AsyncAction<[AcceptChoice]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const showToast = useToast();

  return useAsyncAction(async (choice: AcceptChoice) => {
    await acceptProposal(firebase, { proposalId: proposal.id, projectId: proposal.projectId, ...choice });
    playSuccessHaptic();
    const message =
      proposal.status === 'accepted'
        ? t('proposals.accept.optionSaved')
        : t('proposals.accept.done', { category: t(`catalog.category.${proposal.category}`).toLowerCase() });
    showToast({ tone: 'success', message });
    onAccepted();
  }, 'inline');
}
