import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorPlaceholder } from '@/components/form/EditorPlaceholder';
import { findProposalDraft } from '@/domain/draft';
import { withData } from '@/hooks/loadable';
import { useDraftState } from '@/hooks/useDraftState';
import { useRecentProposals } from '@/hooks/useRecentProposals';
import { useRepProject, type RepProject } from '@/hooks/useRepProject';

import { ProposalEditor } from './ProposalEditor';

/** Opens the editor for a project that the rep can see, or for which this phone holds a draft. */
export function ProposeScreen({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const project = useRepProject(projectId);
  const sentProposals = useRecentProposals();
  const isHydrated = useDraftState((state) => state.isHydrated);
  const hasLocalDraft = useDraftState(
    ({ draftsById }) => findProposalDraft(Object.values(draftsById), projectId) !== undefined,
  );
  const [editorKey, setEditorKey] = useState('');

  // A project that closes while the rep is writing stays on screen as it was last seen.
  const [lastProject, setLastProject] = useState<RepProject | null>(null);
  if (project.data && project.data !== lastProject) setLastProject(project.data);

  const hasSettled = isHydrated && project.status !== 'loading' && sentProposals.status !== 'loading';
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && hasSettled && (lastProject !== null || hasLocalDraft)) setIsOpen(true);

  if (isOpen) {
    return (
      <ProposalEditor
        key={editorKey}
        projectId={projectId}
        project={lastProject}
        isProjectAvailable={Boolean(project.data)}
        sentProposals={sentProposals.data ?? []}
        onForked={setEditorKey}
      />
    );
  }
  return (
    <EditorPlaceholder
      title={t('proposalEditor.title')}
      loadable={withData(project, hasSettled ? project.data : undefined)}
      unavailable={{
        icon: 'lock-closed-outline',
        title: t('proposalEditor.gone.title'),
        message: t('proposalEditor.gone.message'),
        action: { label: t('proposalEditor.gone.action'), onPress: () => router.dismissTo('/rep/feed') },
      }}
    />
  );
}
