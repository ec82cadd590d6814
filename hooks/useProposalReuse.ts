import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import { useDrafts } from '@/contexts/DraftsContext';
import { toProposalAttachment } from '@/domain/attachment';
import type { Category } from '@/domain/catalog';
import { isBlankDraft } from '@/domain/draft';
import type { Proposal } from '@/domain/proposal';
import { toReusedValues } from '@/domain/proposal-form';

import type { ProposalForm } from './useProposalForm';
import { useToday } from './useToday';

/** Returns the function that fills a draft from an earlier proposal. It resolves to false if the rep declines. */
export function useProposalReuse(
  draftId: string,
  form: ProposalForm,
  categories: readonly Category[],
): (earlier: Proposal) => Promise<boolean> {
  const { t } = useTranslation();
  const { manager } = useDrafts();
  const confirm = useConfirm();
  const today = useToday();

  return async (earlier) => {
    const draft = manager.store.getDraft(draftId);
    if (!draft) return false;
    const isAllowed =
      isBlankDraft(draft) ||
      (await confirm({
        title: t('proposalEditor.earlier.replaceTitle'),
        message: t('proposalEditor.earlier.replaceMessage'),
        confirmLabel: t('proposalEditor.earlier.replace'),
      }));
    if (!isAllowed) return false;

    const category = categories.includes(earlier.category) ? earlier.category : form.getValues('category');
    form.reset({ ...toReusedValues(earlier, today), category });
    manager.editAttachments(draftId, () =>
      manager.copyAttachments(earlier.imagePaths.map(toProposalAttachment), draft),
    );
    return true;
  };
}
