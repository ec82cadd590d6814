import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import type { Loadable } from '@/hooks/loadable';

interface LoadableViewProps<Data> {
  loadable: Loadable<Data | null>;
  skeleton: ReactNode;
  /** Shown when the item does not exist or this user may no longer read it. */
  unavailable?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the state of `loadable`: its skeleton, an error with Retry, or its content. */
export function LoadableView<Data>({
  loadable,
  skeleton,
  unavailable,
  children,
}: LoadableViewProps<Data>): ReactNode {
  if (loadable.status === 'loading') return skeleton;
  if (loadable.status === 'ready' && loadable.data !== null) return children(loadable.data);

  const isGone = loadable.status === 'ready' || loadable.errorCode === 'forbidden';
  return isGone && unavailable !== undefined ? unavailable : <ErrorState onRetry={loadable.retry} />;
}
