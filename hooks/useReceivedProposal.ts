import { useCurrentUser } from '@/contexts/SessionContext';
import { isValidId } from '@/domain/field-schemas';
import type { Proposal } from '@/domain/proposal';
import { createLikedProposalsSource, createProposalSource } from '@/repositories/proposals';

import { createReadyLoadable, withData, type Loadable } from './loadable';
import { useProjectProposals } from './useProjectProposals';
import { useSubscription } from './useSubscription';

/**
 * A proposal to the signed-in designer. It is `null` or `forbidden` once it is withdrawn or hidden.
 * Until the server answers, it comes from the list of the project `projectId` or from the Liked list.
 */
export function useReceivedProposal(proposalId: string, projectId: string | null): Loadable<Proposal | null> {
  const designerId = useCurrentUser().id;
  const document = useSubscription(isValidId(proposalId) ? createProposalSource(proposalId) : null);
  const isAnswered = document.isFresh || (document.status === 'error' && document.errorCode === 'forbidden');

  const projectProposals = useProjectProposals(document.data?.projectId ?? projectId);
  const projectCopy = projectProposals.data?.find(({ id }) => id === proposalId);
  const needsLikedList = !isAnswered && projectCopy === undefined && document.data === undefined;
  const likedProposals = useSubscription(needsLikedList ? createLikedProposalsSource(designerId) : null);
  const likedCopy = likedProposals.data?.find(({ id }) => id === proposalId);

  if (!isValidId(proposalId)) return createReadyLoadable(null);
  if (isAnswered) return document;
  if (projectCopy !== undefined) return withData(projectProposals, projectCopy);
  return likedCopy === undefined ? document : withData(likedProposals, likedCopy);
}
