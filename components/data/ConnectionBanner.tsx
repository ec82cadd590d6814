import type { ReactNode } from 'react';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import type { Loadable } from '@/hooks/loadable';
import { useIsOffline } from '@/hooks/useIsOffline';

/** The Offline banner, shown while the app is offline or the listener of the screen's `loadable` has failed. */
export function ConnectionBanner({ loadable }: { loadable?: Loadable<unknown> }): ReactNode {
  const isAppOffline = useIsOffline();
  const isStale = loadable?.status === 'ready' && loadable.isOffline;
  return isAppOffline || isStale ? <OfflineBanner savedAt={loadable?.savedAt} /> : null;
}
