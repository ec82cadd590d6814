import { useMemo } from 'react';

import type { Project } from '@/domain/project';
import { assessProposals, type AssessedProposal } from '@/domain/quote-comparison';

import { withData, type Loadable } from './loadable';
import { useProjectProposals } from './useProjectProposals';
import { useToday } from './useToday';

/** The live proposals of `project`, priced and ranked. It stays `loading` while there is no `project`. */
export function useAssessedProposals(project: Project | null | undefined): Loadable<AssessedProposal[]> {
  const proposals = useProjectProposals(project?.id ?? null);
  const today = useToday();
  const assessedProposals = useMemo(
    () => (project && proposals.data ? assessProposals(proposals.data, project, today) : undefined),
    [project, proposals.data, today],
  );
  return withData(proposals, assessedProposals);
}
