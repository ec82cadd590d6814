import { isEqual } from 'es-toolkit';

import type { Project } from '@/domain/project';
import type { Proposal } from '@/domain/proposal';

type ProjectCopy = Pick<Proposal, 'projectTitle' | 'projectArea' | 'projectStatus'>;

/** The fields that a proposal copies from its project. */
export function getProjectCopy(project: Project): ProjectCopy {
  return { projectTitle: project.title, projectArea: project.areaText, projectStatus: project.status };
}

export function hasChanges(proposal: Proposal, fields: Partial<Proposal>): boolean {
  return !isEqual(proposal, { ...proposal, ...fields });
}
