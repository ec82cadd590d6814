import type { Project } from '@/domain/project';
import type { AssessedProposal } from '@/domain/quote-comparison';

import { combineLoadables, withData, type Loadable } from './loadable';
import { useAssessedProposals } from './useAssessedProposals';
import { useProject } from './useProject';

export interface ProjectWithProposals {
  project: Project;
  proposals: AssessedProposal[];
}

/** One of the designer's projects with all its live proposals, or `null` when the project is gone. */
export function useProjectWithProposals(projectId: string): Loadable<ProjectWithProposals | null> {
  const project = useProject(projectId);
  const proposals = useAssessedProposals(project.data);

  if (!project.data) return withData(project, null);
  return combineLoadables(
    [project, proposals],
    proposals.data && { project: project.data, proposals: proposals.data },
  );
}
