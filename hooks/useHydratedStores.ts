import { useEffect, useState } from 'react';

import { createAppStores, type AppStores } from '@/stores/app-stores';

/** The stores of this app instance, or `null` until their stored state has been read. */
export function useHydratedStores(): AppStores | null {
  const [stores] = useState(createAppStores);
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void Promise.all([stores.preferences.hydration, stores.session.hydration]).then(() =>
      setIsHydrated(true),
    );
  }, [stores]);

  return isHydrated ? stores : null;
}
