import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useBindings } from '@/contexts/BindingsContext';
import { useStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import { getErrorCode } from '@/domain/errors';
import type { Proposal } from '@/domain/proposal';
import { setProposalLike } from '@/repositories/proposals';

import { useFormatters } from './useFormatters';
import { useIsOffline } from './useIsOffline';

/** A proposal's Like. A change shows at once on every screen, and is rolled back with a toast if it fails. */
export function useProposalLike(proposal: Pick<Proposal, 'id' | 'likedAt'>): {
  isLiked: boolean;
  setIsLiked: (isLiked: boolean) => void;
} {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const { pendingLikes } = useStores();
  const { formatErrorCode } = useFormatters();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const proposalId = proposal.id;
  const isLiked = useStore(pendingLikes, (likes) => likes[proposalId] ?? proposal.likedAt !== null);

  function setIsLiked(isNowLiked: boolean): void {
    if (isOffline) {
      showToast({ tone: 'info', message: t('common.offline.actionDisabled') });
      return;
    }
    pendingLikes
      .setLike(proposalId, isNowLiked, (value) => setProposalLike(firebase, { proposalId, isLiked: value }))
      .catch((error: unknown) => showToast({ tone: 'error', message: formatErrorCode(getErrorCode(error)) }));
  }

  return { isLiked, setIsLiked };
}
