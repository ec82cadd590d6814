import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import type { Category } from '@/domain/catalog';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useDuplicateProject } from './useDuplicateProject';

/** Explains "Request another", then opens a copy of the project for one category as a new draft. */
export function useRequestAnother(projectId: string): AsyncAction<[Category]> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const duplicate = useDuplicateProject(projectId);

  return useAsyncAction(async (category: Category) => {
    const isConfirmed = await confirm({
      title: t('proposals.requestAnother.title'),
      message: t('proposals.requestAnother.message', { category: t(`catalog.category.${category}`) }),
      confirmLabel: t('proposals.requestAnother.confirm'),
      icon: 'copy-outline',
    });
    if (isConfirmed) duplicate.run(category);
  });
}
