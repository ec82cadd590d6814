import type { ReactNode } from 'react';

import { PointsPill } from '@/components/ui/PointsPill';
import { useBalance } from '@/hooks/useBalance';

/** The signed-in rep's live balance. */
export function BalancePill({ onPress }: { onPress?: () => void }): ReactNode {
  const balance = useBalance();
  return balance.status === 'ready' ? <PointsPill balance={balance.data} onPress={onPress} /> : null;
}
