import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { isExpectedVersion, isProjectClosed, toProjectVersion, type ProjectDraft } from '@/domain/draft';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useDraftState } from '@/hooks/useDraftState';
import type { StoredProject } from '@/hooks/useStoredProject';

interface ProjectEditorActionsProps {
  draft: ProjectDraft;
  stored: StoredProject | null | undefined;
  isPublished: boolean;
  /** Why publishing must wait. */
  hint: string | null;
  submission: Pick<AsyncAction<[]>, 'isPending' | 'errorCode' | 'errorMessage'>;
  onPublish: () => void;
  onSaveDraft: () => void;
}

export function ProjectEditorActions({
  draft,
  stored,
  isPublished,
  hint,
  submission,
  onPublish,
  onSaveDraft,
}: ProjectEditorActionsProps): ReactNode {
  const { t } = useTranslation();
  const { discard, fork } = useDraftActions(draft, (forkId) =>
    router.replace(`/designer/projects/${forkId}/edit`),
  );
  const isEdited = useDraftState(({ draftsById }) => (draftsById[draft.id]?.editedAt ?? null) !== null);
  const hasConflict = useDraftState(({ draftsById }) => {
    const current = draftsById[draft.id];
    if (stored === undefined || current?.type !== 'project') return false;
    return !isExpectedVersion(current, stored && toProjectVersion(stored.project, stored.media));
  });
  const isClosed = submission.errorCode === 'closed' || (!!stored && isProjectClosed(stored.project));
  const discardButton = (
    <Button variant="outline" label={t('projectEditor.discard.action')} onPress={() => discard.run()} />
  );

  if ((isClosed || hasConflict) && !submission.isPending) {
    return (
      <ActionBar error={t(`projectEditor.obstacle.${isClosed ? 'closed' : 'conflict'}`)}>
        {discardButton}
        <Button
          label={t('projectEditor.obstacle.keep')}
          isLoading={fork.isPending}
          onPress={() => fork.run()}
        />
      </ActionBar>
    );
  }

  const wasAlreadyPublished = submission.errorCode === 'already-published';
  return (
    <ActionBar
      hint={hint}
      error={wasAlreadyPublished ? t('projectEditor.alreadyPublished') : submission.errorMessage}
    >
      {isPublished ? (
        isEdited && discardButton
      ) : (
        <Button
          variant="outline"
          label={t('projectEditor.saveDraft')}
          isDisabled={submission.isPending}
          onPress={onSaveDraft}
        />
      )}
      <Button
        variant="solid"
        icon={isPublished ? 'checkmark' : 'paper-plane-outline'}
        label={t(isPublished ? 'projectEditor.saveChanges' : 'projectEditor.publish')}
        isLoading={submission.isPending}
        isDisabled={hint !== null}
        onPress={onPublish}
      />
    </ActionBar>
  );
}
