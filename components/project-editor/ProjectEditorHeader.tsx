import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteDraft } from '@/hooks/useDeleteDraft';
import { useDraftState } from '@/hooks/useDraftState';
import { navigateBack } from '@/utils/navigate-back';

interface ProjectEditorHeaderProps {
  draftId: string;
  isNew: boolean;
  isPublished: boolean;
}

export function ProjectEditorHeader({ draftId, isNew, isPublished }: ProjectEditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const deleteDraft = useDeleteDraft(navigateBack);
  const status = useDraftState(({ draftsById, hasWriteFailed }) => {
    if ((draftsById[draftId]?.editedAt ?? null) === null) return 'new';
    if (hasWriteFailed) return 'failed';
    return isPublished ? 'unpublished' : 'saved';
  });
  const draftTitle = t(isNew ? 'projectEditor.newTitle' : 'projectEditor.draftTitle');
  const isDeletable = !isPublished && !(isNew && status === 'new');

  return (
    <ScreenHeader
      title={isPublished ? t('projectEditor.editTitle') : draftTitle}
      caption={isPublished && status === 'new' ? undefined : t(`projectEditor.status.${status}`)}
      right={
        isDeletable && (
          <IconButton
            icon="trash-outline"
            label={t('projectEditor.delete.action')}
            isDisabled={deleteDraft.isPending}
            onPress={() => deleteDraft.run(draftId)}
          />
        )
      }
    />
  );
}
