import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServerActionSheet, type ServerSheetAction } from '@/components/data/ServerActionSheet';
import type { Project, ProjectStatus } from '@/domain/project';
import { useCloseProject } from '@/hooks/useCloseProject';
import { useDeleteDraft } from '@/hooks/useDeleteDraft';
import { useDuplicateProject } from '@/hooks/useDuplicateProject';
import { useLeaveScreen } from '@/hooks/useLeaveScreen';
import { openProjectEditor } from '@/utils/designer-routes';

interface ProjectActionsSheetProps {
  project: Project;
  isVisible: boolean;
  onClose: () => void;
}

export function ProjectActionsSheet({ project, isVisible, onClose }: ProjectActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const closeProject = useCloseProject(project.id);
  const duplicateProject = useDuplicateProject(project.id);
  const deleteDraft = useDeleteDraft(useLeaveScreen());

  const editAction: ServerSheetAction = {
    label: t('projects.actions.edit'),
    icon: 'create-outline',
    onPress: () => openProjectEditor(project.id),
  };
  const selectionsAction: ServerSheetAction = {
    label: t('exports.title.schedule'),
    caption: t('selections.menuCaption'),
    icon: 'albums-outline',
    onPress: () => router.push(`/designer/projects/${project.id}/selections`),
  };
  const duplicateAction: ServerSheetAction = {
    label: t('projects.actions.duplicate'),
    caption: t('projects.actions.duplicateCaption'),
    icon: 'copy-outline',
    isDisabled: !duplicateProject.isReady,
    needsConnection: !duplicateProject.isReady,
    onPress: () => duplicateProject.run(),
  };
  const completeAction: ServerSheetAction = {
    needsConnection: true,
    label: t('projects.actions.complete'),
    caption: t('projects.actions.completeCaption'),
    icon: 'checkmark-done-outline',
    onPress: () => closeProject.run('completed'),
  };
  const cancelAction: ServerSheetAction = {
    needsConnection: true,
    label: t('projects.actions.cancel'),
    caption: t('projects.actions.cancelCaption'),
    icon: 'close-circle-outline',
    isDestructive: true,
    onPress: () => closeProject.run('cancelled'),
  };
  const deleteAction: ServerSheetAction = {
    needsConnection: true,
    label: t('projects.actions.deleteDraft'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteDraft.run(project.id),
  };
  const actionsByStatus: Record<ProjectStatus, ServerSheetAction[]> = {
    draft: [editAction, duplicateAction, deleteAction],
    open: [editAction, selectionsAction, duplicateAction, completeAction, cancelAction],
    completed: [selectionsAction, duplicateAction],
    cancelled: [duplicateAction],
  };

  return (
    <ServerActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={project.title || t('projects.untitled')}
      actions={actionsByStatus[project.status]}
    />
  );
}
