import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBindings } from '@/contexts/BindingsContext';
import { useDrafts } from '@/contexts/DraftsContext';
import { toReferencedAttachment } from '@/domain/attachment';
import type { Category } from '@/domain/catalog';
import { createProjectDraft } from '@/domain/draft';
import { CodedError } from '@/domain/errors';
import { narrowToCategory } from '@/domain/project-duplicate';
import { createId } from '@/services/firebase/create-id';

import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useStoredProject } from './useStoredProject';

/** Opens a copy of a project, whole or for one category, as a new draft. Its files are copied in the background. */
export function useDuplicateProject(
  projectId: string,
): AsyncAction<[category?: Category]> & { isReady: boolean } {
  const { t } = useTranslation();
  const { firebase } = useBindings();
  const { manager } = useDrafts();
  const { data: stored } = useStoredProject(projectId);

  const action = useAsyncAction(async (category?: Category) => {
    if (!stored) throw new CodedError('unavailable', `Project ${projectId} has not loaded.`);
    const { project, media } = stored;
    const content = category
      ? narrowToCategory(project, category, t(`catalog.category.${category}`))
      : project;
    const draft = createProjectDraft(createId(firebase), Date.now(), content);
    const attachments = manager.copyAttachments(media.map(toReferencedAttachment), draft);
    manager.store.putDraft({ ...draft, attachments, editedAt: draft.createdAt });
    router.push(`/designer/projects/${draft.id}/edit`);
    await manager.store.flush();
  });

  return { ...action, isReady: Boolean(stored) };
}
