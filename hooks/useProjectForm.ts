import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import type { Control, Path, UseFormSetValue } from 'react-hook-form';

import { CATEGORIES } from '@/domain/catalog';
import type { ProjectDraft } from '@/domain/draft';
import type { ProjectContent } from '@/domain/project';
import { projectDraftFormSchema, projectPublishFormSchema, type ProjectValues } from '@/domain/project-form';

import { useDraftForm } from './useDraftForm';

const RESOLVERS = {
  draft: zodResolver(projectDraftFormSchema),
  publish: zodResolver(projectPublishFormSchema),
};
type Purpose = keyof typeof RESOLVERS;

const DEPENDENT_NAMES: Record<string, Path<ProjectValues>[]> = {
  budgetMin: ['budgetMax'],
  startDate: ['endDate'],
};
for (const category of CATEGORIES) {
  for (const name of ['unit', 'location']) {
    DEPENDENT_NAMES[`quantityRequirements.${category}.${name}`] = [
      `quantityRequirements.${category}.quantity`,
    ];
  }
}

export type ProjectControl = Control<ProjectValues, unknown, ProjectContent>;

export interface ProjectForm {
  control: ProjectControl;
  setValue: UseFormSetValue<ProjectValues>;
  /** Applies the rules of `purpose`, which then stay in force while the designer corrects the fields. */
  submit: (purpose: Purpose, onValid: (content: ProjectContent) => void) => void;
}

export function useProjectForm(draft: ProjectDraft): ProjectForm {
  const purposeRef = useRef<Purpose>('publish');
  const { control, setValue, handleSubmit } = useDraftForm<ProjectValues, ProjectContent>(
    draft,
    (...resolverArguments) => RESOLVERS[purposeRef.current](...resolverArguments),
    DEPENDENT_NAMES,
  );

  return {
    control,
    setValue,
    submit: (purpose, onValid) => {
      purposeRef.current = purpose;
      void handleSubmit((content) => onValid(content))();
    },
  };
}
