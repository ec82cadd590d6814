import { useMemo } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import type { Proposal } from '@/domain/proposal';
import { mergeProposalLists } from '@/domain/sent-proposals';
import { createSentProposalsSource } from '@/repositories/sent-proposals';

import { withData, type Loadable } from './loadable';
import { useOngoingProposals } from './useOngoingProposals';
import { useSubscription } from './useSubscription';

/**
 * The signed-in rep's proposals for open projects and the first page of their history, newest first. It is ready
 * as soon as the former are, which the feed has usually loaded.
 */
export function useRecentProposals(): Loadable<Proposal[]> {
  const ongoing = useOngoingProposals();
  const firstPage = useSubscription(createSentProposalsSource(useCurrentUser().id));
  const proposals = useMemo(
    () => mergeProposalLists(ongoing.data ?? [], firstPage.data ?? []),
    [ongoing.data, firstPage.data],
  );
  return withData(ongoing.status === 'ready' ? ongoing : firstPage, proposals);
}
