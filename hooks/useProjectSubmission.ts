import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useDrafts } from '@/contexts/DraftsContext';
import { useToast } from '@/contexts/ToastContext';
import { getDraftMedia, type ProjectDraft } from '@/domain/draft';
import { getErrorCode } from '@/domain/errors';
import type { ProjectContent } from '@/domain/project';
import { publishProject, updateProject } from '@/repositories/projects';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigate-back';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';

/** Publishes the draft, or applies it to its open project, and then leaves the editor. */
export function useProjectSubmission(initialDraft: ProjectDraft): AsyncAction<[content: ProjectContent]> {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const { manager } = useDrafts();
  const showToast = useToast();
  const projectId = initialDraft.id;

  function leaveEditor(): void {
    if (!manager.store.isOpen(projectId)) return;
    if (initialDraft.isPublished) navigateBack();
    else router.replace(`/designer/projects/${projectId}`);
  }

  return useAsyncAction(async (content: ProjectContent) => {
    const draft = manager.store.getDraft(projectId);
    if (draft?.type !== 'project') return;
    await manager.recordSubmission(draft);
    try {
      const submit = draft.isPublished ? updateProject : publishProject;
      await submit(firebase, { projectId, content, media: getDraftMedia(draft) });
    } catch (error) {
      // The draft becomes an edit of the published project, so what was typed since can still be applied.
      if (getErrorCode(error) === 'already-published') {
        manager.store.patchDraft<ProjectDraft>(projectId, { isPublished: true });
      }
      throw error;
    }
    playSuccessHaptic();
    showToast({
      tone: 'success',
      message: t(draft.isPublished ? 'projectEditor.updated' : 'projectEditor.published'),
    });
    leaveEditor();
    await manager.discardDraft(projectId);
  }, 'inline');
}
