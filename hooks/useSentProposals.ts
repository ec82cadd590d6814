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
  // A saved copy that is longer than a page holds a whole history.
  const isFirstPageFull = firstPage.data?.length === SENT_PAGE_SIZE;
  const pages = usePagedSubscription(
    (maxCount) => createSentProposalsSource(repId, isFirstPageFull ? stage : 'sent', maxCount),
    SENT_PAGE_SIZE,
  );
  const serverCounts = useSubscription(isFirstPageFull ? createStageCountsSource(repId) : null);

  // The first page is the fallback until the server has answered for the stage.
  const proposals = useMemo(
    () => (pages.data ?? firstPage.data)?.filter((proposal) => hasReachedStage(proposal, stage)),
    [pages.data, firstPage.data, stage],
  );
  const isFallback = pages.status !== 'ready' && Boolean(proposals?.length);

  return {
    ...withData(isFallback ? firstPage : pages, proposals),
    counts: isFirstPageFull ? serverCounts.data : firstPage.data && countByStage(firstPage.data),
    isLoadingMore: pages.isLoadingMore || (isFallback && pages.status === 'loading'),
    loadMore: pages.loadMore,
    isOffline: firstPage.isOffline || pages.isOffline,
    retry: () => {
      for (const loadable of [firstPage, pages, serverCounts]) loadable.retry();
    },
  };
}
