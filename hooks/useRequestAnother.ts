import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/contexts/ConfirmContext';
import type { Category } from '@/domain/catalog';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useDuplicateProject } from './useDuplicateProject';

export interface RequestAnother extends AsyncAction<[Category]> {
  /** False until the project's files are known. */
  isReady: boolean;
}

/** Explains "Request another", then opens a copy of the project for one category as a new draft. */
export function useRequestAnother(projectId: string): RequestAnother {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const duplicate = useDuplicateProject(projectId);

  const action = useAsyncAction(async (category: Category) => {
    const isConfirmed = await confirm({
      title: t('proposals.requestAnother.title'),
      message: t('proposals.requestAnother.message', { category: t(`catalog.category.${category}`) }),
      confirmLabel: t('proposals.requestAnother.confirm'),
      icon: 'copy-outline',
    });
    if (isConfirmed) duplicate.run(category);
  });

  return { ...action, isReady: duplicate.isReady };
}
