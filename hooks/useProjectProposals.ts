import { useCurrentUser } from '@/contexts/SessionContext';
import { isValidId } from '@/domain/field-schemas';
import type { Proposal } from '@/domain/proposal';
import { createProjectProposalsSource } from '@/repositories/proposals';

import type { Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** The live proposals for one of the signed-in designer's projects. It stays `loading` without a valid id. */
export function useProjectProposals(projectId: string | null): Loadable<Proposal[]> {
  const designerId = useCurrentUser().id;
  return useSubscription(isValidId(projectId) ? createProjectProposalsSource(designerId, projectId) : null);
}
