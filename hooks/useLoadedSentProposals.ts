import { orderBy, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';

import type { Proposal } from '@/domain/proposal';

import { withData, type Loadable } from './loadable';
import { useOngoingProposals } from './useOngoingProposals';
import { useSentProposals } from './useSentProposals';

/**
 * The signed-in rep's proposals, newest first. It is ready as soon as those for open projects are, which the feed
 * has usually loaded, and the rest of the history joins them when it arrives.
 */
export function useLoadedSentProposals(): Loadable<Proposal[]> {
  const ongoing = useOngoingProposals();
  const history = useSentProposals();
  const proposals = useMemo(
    () =>
      orderBy(
        uniqBy([...(ongoing.data ?? []), ...(history.data ?? [])], ({ id }) => id),
        ['createdAt'],
        ['desc'],
      ),
    [ongoing.data, history.data],
  );
  return withData(ongoing.status === 'ready' ? ongoing : history, proposals);
}
