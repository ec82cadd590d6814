import type { ReactNode } from 'react';

import { WalletScreen } from '@/components/wallet/WalletScreen';

/** The wallet outside the tabs, so that a rep who is writing a proposal can return to it. */
export default function PointsRoute(): ReactNode {
  return <WalletScreen hasBackButton />;
}
