import { useCurrentUser } from '@/contexts/SessionContext';
import { createWalletSource } from '@/repositories/wallets';

import { withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** The signed-in rep's GRAIN points. */
export function useBalance(): Loadable<number> {
  const wallet = useSubscription(createWalletSource(useCurrentUser().id));
  return withData(wallet, wallet.data?.balance ?? 0);
}
