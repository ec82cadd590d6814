import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useDrafts } from '@/contexts/DraftsContext';
import type { Draft } from '@/domain/draft';
import { navigateBack } from '@/utils/navigate-back';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

const LOCALE_SECTIONS = { project: 'projectEditor', proposal: 'proposalEditor' } as const;

interface DraftActions {
  /** Asks, then drops the changes on this phone and leaves the editor. */
  discard: AsyncAction<[]>;
  /** Moves the draft to a new id. */
  fork: AsyncAction<[]>;
}

export function useDraftActions({ id, type }: Draft, onForked: (forkId: string) => void): DraftActions {
  const { t } = useTranslation();
  const { manager } = useDrafts();
  const confirm = useConfirm();
  const section = LOCALE_SECTIONS[type];

  const discard = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t(`${section}.discard.title`),
      message: t(`${section}.discard.message`),
      confirmLabel: t(`${section}.discard.action`),
      variant: 'danger',
      icon: 'trash-outline',
    });
    if (!isConfirmed) return;
    navigateBack();
    await manager.discardDraft(id);
  });

  const fork = useAsyncAction(async () => {
    const draft = manager.store.getDraft(id);
    if (draft) onForked(await manager.forkDraft(draft));
  });

  return { discard, fork };
}
