import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useToast } from '@/contexts/ToastContext';
import { LIMITS } from '@/domain/limits';
import type { Proposal } from '@/domain/proposal';
import { getRemainingProposalCount, isProposalProjectOpen } from '@/domain/sent-proposals';
import { withdrawProposal } from '@/repositories/proposals';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useOngoingProposals } from './useOngoingProposals';

/** Asks for confirmation, naming the refund and how many proposals remain, and then withdraws. */
export function useWithdrawProposal(): AsyncAction<[Proposal]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: sentProposals } = useOngoingProposals();

  function describeWithdrawal(proposal: Proposal): string {
    const refundText = t('myProposals.withdraw.refund', { count: proposal.pointsSpent });
    if (sentProposals === undefined || !isProposalProjectOpen(proposal)) return refundText;
    const remainingText = t('myProposals.withdraw.remaining', {
      remaining: getRemainingProposalCount(sentProposals, proposal.projectId),
      limit: LIMITS.proposalsPerProject,
    });
    return `${refundText} ${remainingText}`;
  }

  return useAsyncAction(async (proposal: Proposal) => {
    const isConfirmed = await confirm({
      icon: 'arrow-undo-outline',
      variant: 'danger',
      title: t('myProposals.withdraw.title'),
      message: describeWithdrawal(proposal),
      confirmLabel: t('myProposals.withdraw.confirm'),
    });
    if (!isConfirmed) return;
    const { refundedPoints } = await withdrawProposal(firebase, proposal.id);
    showToast({
      message:
        refundedPoints > 0
          ? t('myProposals.withdraw.doneWithRefund', { count: refundedPoints })
          : t('myProposals.withdraw.done'),
    });
  });
}
