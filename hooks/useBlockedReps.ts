import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useCurrentUser } from '@/contexts/SessionContext';
import type { Block } from '@/domain/block';
import { createBlocksSource } from '@/repositories/blocks';

import { withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** The signed-in designer's blocks, newest first. */
export function useBlockedReps(): Loadable<Block[]> {
  const blocks = useSubscription(createBlocksSource(useCurrentUser()));
  const sortedBlocks = useMemo(
    () => blocks.data && orderBy(blocks.data, ['createdAt'], ['desc']),
    [blocks.data],
  );
  return withData(blocks, sortedBlocks);
}
