import { useState } from 'react';

import type { Source } from '@/services/subscriptions/source';

import type { Loadable } from './loadable';
import { useSubscription } from './useSubscription';

export type PagedLoadable<Item> = Loadable<Item[]> & {
  isLoadingMore: boolean;
  /** Does nothing while a page is loading or after the last page. */
  loadMore: () => void;
};

/** A live list that grows by `pageSize`. It starts again from one page when `createSource` describes another list. */
export function usePagedSubscription<Item>(
  createSource: (maxCount: number) => Source<Item[]>,
  pageSize: number,
): PagedLoadable<Item> {
  const listKey = createSource(pageSize).key;
  const [paging, setPaging] = useState({ listKey, maxCount: pageSize });
  const maxCount = paging.listKey === listKey ? paging.maxCount : pageSize;

  const requested = useSubscription(createSource(maxCount));
  // The shorter list stays on screen until the longer one has data.
  const isPageMissing = requested.status !== 'ready' && maxCount > pageSize;
  const shorter = useSubscription(isPageMissing ? createSource(maxCount - pageSize) : null);

  return {
    ...(isPageMissing ? shorter : requested),
    isLoadingMore: isPageMissing && requested.status === 'loading',
    loadMore: () => {
      if (requested.data?.length === maxCount) setPaging({ listKey, maxCount: maxCount + pageSize });
    },
  };
}
