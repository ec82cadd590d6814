import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useConfirm } from '@/contexts/ConfirmContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import type { Block } from '@/domain/block';
import { setBlock } from '@/repositories/blocks';
import { countAcceptedProposals } from '@/repositories/proposals';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

type Rep = Pick<Block, 'repId' | 'repName'>;

/** Asks for confirmation, naming the accepted proposals that would be hidden in any project, then blocks. */
export function useBlockRep({ repId, repName }: Rep, onBlocked: () => void): AsyncAction<[]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const designerId = useCurrentUser().id;
  const confirm = useConfirm();
  const showToast = useToast();

  return useAsyncAction(async () => {
    const acceptedCount = await countAcceptedProposals(firebase, designerId, repId);
    const warnings = acceptedCount === 0 ? [] : [t('blocks.hidesAccepted', { count: acceptedCount })];
    const isConfirmed = await confirm({
      title: t('blocks.confirmTitle', { name: repName }),
      message: [t('blocks.confirmMessage'), ...warnings].join('\n\n'),
      confirmLabel: t('blocks.confirm'),
      variant: 'danger',
      icon: 'ban-outline',
    });
    if (!isConfirmed) return;
    await setBlock(firebase, { repId, isBlocked: true });
    showToast({ tone: 'success', message: t('blocks.blocked', { name: repName }) });
    onBlocked();
  });
}

export function useUnblockRep({ repId, repName }: Rep): AsyncAction<[]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const showToast = useToast();

  return useAsyncAction(async () => {
    await setBlock(firebase, { repId, isBlocked: false });
    showToast({ tone: 'success', message: t('blocks.unblocked', { name: repName }) });
  });
}
