import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorPlaceholder } from '@/components/form/EditorPlaceholder';
import { isProjectClosed } from '@/domain/draft';
import { withData } from '@/hooks/loadable';
import { useDraftState } from '@/hooks/useDraftState';
import { useStoredProject } from '@/hooks/useStoredProject';

import { ProjectEditor } from './ProjectEditor';

/** Opens this phone's draft of the project if there is one, and otherwise the server's latest version. */
export function EditProjectScreen({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const stored = useStoredProject(projectId);
  const isHydrated = useDraftState((state) => state.isHydrated);
  const hasLocalDraft = useDraftState(
    ({ draftsById, openIds }) => openIds.includes(projectId) || draftsById[projectId]?.type === 'project',
  );
  const isCurrent = isHydrated && (stored.isFresh || stored.isOffline);
  const isEditable = !!stored.data && !isProjectClosed(stored.data.project);

  if (hasLocalDraft || (isCurrent && isEditable)) {
    return <ProjectEditor projectId={projectId} stored={isCurrent ? stored.data : undefined} />;
  }
  return (
    <EditorPlaceholder
      title={t('projectEditor.editTitle')}
      loadable={withData(stored, isCurrent ? null : undefined)}
      unavailable={{
        icon: 'lock-closed-outline',
        title: t('projectEditor.gone.title'),
        message: t('projectEditor.gone.message'),
        action: {
          label: t('projectEditor.gone.action'),
          onPress: () => router.dismissTo('/designer/projects'),
        },
      }}
    />
  );
}
