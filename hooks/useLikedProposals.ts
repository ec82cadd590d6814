import { keyBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import { assessProposals, type AssessedProposal } from '@/domain/quote-comparison';
import { createDesignerProjectsSource } from '@/repositories/projects';
import { createLikedProposalsSource } from '@/repositories/proposals';

import { combineLoadables, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';
import { useToday } from './useToday';

/** The designer's liked proposals across all projects, most recently liked first. */
export function useLikedProposals(): Loadable<AssessedProposal[]> {
  const designerId = useCurrentUser().id;
  const proposals = useSubscription(createLikedProposalsSource(designerId));
  const projects = useSubscription(createDesignerProjectsSource(designerId));
  const today = useToday();

  const assessedProposals = useMemo(() => {
    const projectsById = keyBy(projects.data ?? [], ({ id }) => id);
    return proposals.data?.flatMap((proposal) => {
      const project = projectsById[proposal.projectId];
      // A proposal alone is priced but not ranked. A rank needs the proposals that are not liked too.
      return project === undefined ? [] : assessProposals([proposal], project, today);
    });
  }, [proposals.data, projects.data, today]);

  return combineLoadables([proposals, projects], assessedProposals);
}
