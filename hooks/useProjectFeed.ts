import { useMemo } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import { isProjectVisibleToRep, type FeedFilter } from '@/domain/feed';
import type { Project } from '@/domain/project';
import { createBlocksSource } from '@/repositories/blocks';
import { createFeedSource, FEED_PAGE_SIZE } from '@/repositories/feed-index';

import { withData } from './loadable';
import { usePagedSubscription, type PagedLoadable } from './usePagedSubscription';
import { useSubscription } from './useSubscription';

/** The open projects for the signed-in rep: own regions first, then newest first. */
export function useProjectFeed(filter: FeedFilter): PagedLoadable<Project> {
  const rep = useCurrentUser();
  const feed = usePagedSubscription((maxCount) => createFeedSource(rep, filter, maxCount), FEED_PAGE_SIZE);
  const { data: blocks } = useSubscription(createBlocksSource(rep));
  // A copy of the feed that was saved before a block still holds that designer's projects.
  const projects = useMemo(
    () => feed.data?.filter((project) => isProjectVisibleToRep(project, rep, blocks ?? [])),
    [feed.data, rep, blocks],
  );
  return { ...withData(feed, projects), isLoadingMore: feed.isLoadingMore, loadMore: feed.loadMore };
}
