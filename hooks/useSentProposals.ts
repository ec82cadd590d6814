import { useMemo } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import type { Proposal } from '@/domain/proposal';
import { countByStage, hasReachedStage, type ProposalStage, type StageCounts } from '@/domain/sent-proposals';
import {
  createSentProposalsSource,
  createStageCountsSource,
  SENT_PAGE_SIZE,
} from '@/repositories/sent-proposals';

import { withData } from './loadable';
import { usePagedSubscription, type PagedLoadable } from './usePagedSubscription';
import { useSubscription } from './useSubscription';

/** `counts` covers the whole history, and is `undefined` until it is known. */
type SentProposals = PagedLoadable<Proposal> & { counts: StageCounts | undefined };

/**
 * The signed-in rep's proposals that have reached `stage`, newest first. A history that fits one page is
 * filtered and counted on the phone, which also works offline. The server does both for a longer one.
 */
export function useSentProposals(stage: ProposalStage): SentProposals {
  const repId = useCurrentUser().id;
  const firstPage = useSubscription(createSentProposalsSource(repId));
  const hasMorePages = firstPage.data?.length === SENT_PAGE_SIZE;
  const pages = usePagedSubscription(
    (maxCount) => createSentProposalsSource(repId, hasMorePages ? stage : 'sent', maxCount),
    SENT_PAGE_SIZE,
  );
  const serverCounts = useSubscription(hasMorePages ? createStageCountsSource(repId) : null);

  // The first page stands in until the server has answered for the stage.
  const proposals = useMemo(
    () => (pages.data ?? firstPage.data)?.filter((proposal) => hasReachedStage(proposal, stage)),
    [pages.data, firstPage.data, stage],
  );
  const isStandIn = pages.status !== 'ready' && Boolean(proposals?.length);

  return {
    ...withData(isStandIn ? firstPage : pages, proposals),
    counts: hasMorePages ? serverCounts.data : firstPage.data && countByStage(firstPage.data),
    isLoadingMore: pages.isLoadingMore || (isStandIn && pages.status === 'loading'),
    loadMore: pages.loadMore,
    retry: () => {
      pages.retry();
      serverCounts.retry();
    },
  };
}
