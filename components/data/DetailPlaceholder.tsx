import type { ReactNode } from 'react';

import { DetailFrame } from '@/components/layout/DetailFrame';
import { DetailSkeleton } from '@/components/ui/ContentSkeletons';
import type { Loadable } from '@/hooks/loadable';

import { ConnectionBanner } from './ConnectionBanner';
import { LoadableView } from './LoadableView';

interface DetailPlaceholderProps {
  loadable: Loadable<unknown>;
  /** Shown when the item is gone. */
  unavailable: ReactNode;
}

/** A detail screen while `loadable` has no item: its skeleton, its error, or `unavailable`. */
export function DetailPlaceholder({ loadable, unavailable }: DetailPlaceholderProps): ReactNode {
  return (
    <DetailFrame banner={<ConnectionBanner />}>
      <LoadableView loadable={loadable} skeleton={<DetailSkeleton />} unavailable={unavailable}>
        {() => null}
      </LoadableView>
    </DetailFrame>
  );
}
