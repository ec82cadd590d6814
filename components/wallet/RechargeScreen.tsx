import { useState, type ReactNode } from 'react';

import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { ErrorState } from '@/components/ui/ErrorState';
import { combineLoadables } from '@/hooks/loadable';
import { useMarketplaceSettings } from '@/hooks/useMarketplaceSettings';
import { usePendingRecharges } from '@/hooks/usePendingRecharges';

import { PackageStep } from './PackageStep';
import { RechargeFrame } from './RechargeFrame';
import { TransferStep } from './TransferStep';

/** Shows the transfer details while a recharge is pending, and otherwise the packages. */
export function RechargeScreen(): ReactNode {
  const pendingRecharges = usePendingRecharges();
  const marketplaceSettings = useMarketplaceSettings();
  const settings = combineLoadables([pendingRecharges, marketplaceSettings], marketplaceSettings.data);
  const pendingEntries = pendingRecharges.data ?? [];
  const [isRequestingAnother, setIsRequestingAnother] = useState(false);

  if (settings.status !== 'ready')
    return (
      <RechargeFrame>
        {settings.status === 'loading' ? <RowSkeleton count={3} /> : <ErrorState onRetry={settings.retry} />}
      </RechargeFrame>
    );
  if (pendingEntries.length === 0 || isRequestingAnother)
    return <PackageStep settings={settings.data} onRequested={() => setIsRequestingAnother(false)} />;
  return (
    <TransferStep
      pendingEntries={pendingEntries}
      bankAccount={settings.data.bankAccount}
      onRequestAnother={() => setIsRequestingAnother(true)}
    />
  );
}
