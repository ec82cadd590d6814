import { difference, sumBy, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { ErrorState } from '@/components/ui/ErrorState';
import { getRechargeState } from '@/domain/wallet';
import { combineLoadables } from '@/hooks/loadable';
import { useLedger } from '@/hooks/useLedger';
import { useMarketplaceSettings } from '@/hooks/useMarketplaceSettings';
import { usePendingRecharges } from '@/hooks/usePendingRecharges';

import { CreditedStep } from './CreditedStep';
import { PackageStep } from './PackageStep';
import { RechargeFrame } from './RechargeFrame';
import { RechargeOutcomes } from './RechargeOutcomes';
import { TransferStep } from './TransferStep';

/** Shows the transfer details while a recharge is pending, then the credited points, and otherwise the packages. */
export function RechargeScreen(): ReactNode {
  const pendingRecharges = usePendingRecharges();
  const marketplaceSettings = useMarketplaceSettings();
  const settings = combineLoadables([pendingRecharges, marketplaceSettings], marketplaceSettings.data);
  const pendingEntries = pendingRecharges.data ?? [];
  const [isRequestingAnother, setIsRequestingAnother] = useState(false);

  // A recharge that ends while its details are shown leaves a notice, until the next request.
  const pendingIds = pendingEntries.map(({ id }) => id);
  const [shownIds, setShownIds] = useState<string[]>([]);
  if (difference(pendingIds, shownIds).length > 0) setShownIds(union(shownIds, pendingIds));
  const endedIds = difference(shownIds, pendingIds);

  const { data: recharges = [] } = useLedger('recharge');
  const endedEntries = recharges.filter(({ id }) => endedIds.includes(id));
  const notice = endedIds.length > 0 && <RechargeOutcomes entries={endedEntries} />;
  const isCredited =
    endedEntries.length > 0 && endedEntries.every((entry) => getRechargeState(entry) === 'confirmed');

  function handleRequested(): void {
    setIsRequestingAnother(false);
    setShownIds([]);
  }

  if (settings.status !== 'ready')
    return (
      <RechargeFrame>
        {settings.status === 'loading' ? <RowSkeleton count={3} /> : <ErrorState onRetry={settings.retry} />}
      </RechargeFrame>
    );
  if (pendingEntries.length === 0 && isCredited && !isRequestingAnother)
    return (
      <CreditedStep
        pointCount={sumBy(endedEntries, ({ amount }) => amount)}
        onRequestAnother={() => setIsRequestingAnother(true)}
      />
    );
  if (pendingEntries.length === 0 || isRequestingAnother)
    return <PackageStep settings={settings.data} notice={notice} onRequested={handleRequested} />;
  return (
    <TransferStep
      pendingEntries={pendingEntries}
      bankAccount={settings.data.bankAccount}
      notice={notice}
      onRequestAnother={() => setIsRequestingAnother(true)}
    />
  );
}
