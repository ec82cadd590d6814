import { usePathname } from 'expo-router';
import { useLayoutEffect } from 'react';

import { closePortals } from '@/components/ui/PortalHost';

/** Sheets and dialogs are drawn above the navigator, so they would cover the screen that a push or a link opens. */
export function RouteEffects(): null {
  const pathname = usePathname();
  useLayoutEffect(() => closePortals, [pathname]);
  return null;
}
