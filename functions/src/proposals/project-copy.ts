import { isEqual, pick } from 'es-toolkit';

import type { Project } from '@/domain/project';
import type { Proposal } from '@/domain/proposal';

const COPY_FIELDS = ['projectTitle', 'projectArea', 'projectStatus'] as const;
type ProjectCopy = Pick<Proposal, (typeof COPY_FIELDS)[number]>;

/** The fields that a proposal copies from its project. A blocked rep learns of no edit, only of a closure. */
export function getProjectCopy(project: Project, proposal?: Proposal): ProjectCopy {
  if (proposal?.hiddenByBlock) return { ...pick(proposal, COPY_FIELDS), projectStatus: project.status };
  return { projectTitle: project.title, projectArea: project.areaText, projectStatus: project.status };
}

export function hasStaleProjectCopy(proposal: Proposal, project: Project): boolean {
  return !isEqual(pick(proposal, COPY_FIELDS), getProjectCopy(project, proposal));
}
