import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useDrafts } from '@/contexts/DraftsContext';
import { useToast } from '@/contexts/ToastContext';
import { getDraftImagePaths, isDraftOfProposal, type ProposalDraft } from '@/domain/draft';
import type { Proposal } from '@/domain/proposal';
import type { ProposalFields } from '@/domain/proposal-form';
import { sendProposal } from '@/repositories/proposals';
import { playSuccessHaptic } from '@/utils/haptics';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useDraftState } from './useDraftState';

export interface ProposalSubmission extends AsyncAction<
  [fields: ProposalFields, expectedCost: number, designerId: string]
> {
  /** Set when the proposal reached the server although this editor got no reply: whether the draft has changed since. */
  earlierSend: 'identical' | 'changed' | null;
  /** Opens that proposal. A draft that has changed since is kept. */
  openSentProposal: () => void;
}

/** Sends the draft under its own id, so that sending it again, even after a restart, charges once. */
export function useProposalSubmission(
  { id: proposalId, projectId }: ProposalDraft,
  sentProposals: readonly Proposal[],
  onSettled: () => void,
): ProposalSubmission {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const { manager } = useDrafts();
  const showToast = useToast();
  const sentProposal = sentProposals.find(({ id }) => id === proposalId);
  const earlierSend = useDraftState(({ draftsById }) => {
    const draft = draftsById[proposalId];
    if (sentProposal === undefined || draft?.type !== 'proposal') return null;
    return isDraftOfProposal(draft, sentProposal) ? 'identical' : 'changed';
  });

  async function finishDraft(): Promise<void> {
    if (manager.store.isOpen(proposalId)) router.replace(`/rep/proposals/${proposalId}`);
    await manager.discardDraft(proposalId);
  }

  const action = useAsyncAction(async (fields: ProposalFields, expectedCost: number, designerId: string) => {
    const draft = manager.store.getDraft(proposalId);
    if (!draft) return;
    await manager.recordSubmission(draft);
    const content = { ...fields, imagePaths: getDraftImagePaths(draft) };
    await sendProposal(firebase, { proposalId, projectId, designerId, expectedCost, content }).finally(
      onSettled,
    );
    playSuccessHaptic();
    showToast({ tone: 'success', message: t('proposalEditor.sent') });
    await finishDraft();
  }, 'inline');

  return {
    ...action,
    earlierSend: action.isPending ? null : earlierSend,
    openSentProposal: () => {
      if (earlierSend === 'identical') void finishDraft();
      else router.push(`/rep/proposals/${proposalId}`);
    },
  };
}
