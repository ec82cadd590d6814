import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DraftScrollView } from '@/components/form/DraftScrollView';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useAttachmentEditor } from '@/hooks/useAttachmentEditor';
import { useCategoriesInUse } from '@/hooks/useCategoriesInUse';
import { useDraftState } from '@/hooks/useDraftState';
import { useInitialProjectDraft } from '@/hooks/useInitialDraft';
import { useProjectForm } from '@/hooks/useProjectForm';
import { useProjectSubmission } from '@/hooks/useProjectSubmission';
import { useSaveDraft } from '@/hooks/useSaveDraft';
import type { StoredProject } from '@/hooks/useStoredProject';
import { useSubmitHint } from '@/hooks/useSubmitHint';

import { MaterialsSection } from './MaterialsSection';
import { ProjectEditorActions } from './ProjectEditorActions';
import { ProjectEditorHeader } from './ProjectEditorHeader';
import {
  BasicsSection,
  BudgetSection,
  MediaSection,
  PreferencesSection,
  ScheduleSection,
} from './ProjectSections';

interface ProjectEditorProps {
  /** `null` starts a new project. */
  projectId: string | null;
  /** The server's version: `null` when it has none, `undefined` while that is unknown. */
  stored?: StoredProject | null;
}

export function ProjectEditor({ projectId, stored }: ProjectEditorProps): ReactNode {
  const { t } = useTranslation();
  const draft = useInitialProjectDraft(projectId, stored);
  const form = useProjectForm(draft);
  const attachments = useAttachmentEditor(draft);
  const submission = useProjectSubmission(draft);
  const saveDraft = useSaveDraft(draft.id);
  const hint = useSubmitHint(attachments, t('projectEditor.offlineHint'));
  const isPublished = useDraftState(({ draftsById }) => {
    const current = draftsById[draft.id] ?? draft;
    return current.type === 'project' && current.isPublished;
  });
  const categoriesInUse = useCategoriesInUse(isPublished ? draft.id : null);
  const { control } = form;

  function submitProject(): void {
    Keyboard.dismiss();
    const areAttachmentsReady = attachments.validate();
    form.submit('publish', (content) => {
      if (areAttachmentsReady) submission.run(content);
    });
  }

  return (
    <ScreenFrame
      header={<ProjectEditorHeader draftId={draft.id} isNew={projectId === null} isPublished={isPublished} />}
      banner={<ConnectionBanner />}
      footer={
        <ProjectEditorActions
          draft={draft}
          stored={stored}
          isPublished={isPublished}
          hint={hint}
          submission={submission}
          onPublish={submitProject}
          onSaveDraft={() => form.submit('draft', () => saveDraft.run())}
        />
      }
    >
      <DraftScrollView control={control} isLocked={submission.isPending}>
        <BasicsSection control={control} />
        <MediaSection editor={attachments} />
        <MaterialsSection form={form} categoriesInUse={categoriesInUse} />
        <BudgetSection control={control} />
        <ScheduleSection control={control} />
        <PreferencesSection control={control} />
      </DraftScrollView>
    </ScreenFrame>
  );
}
