import { orderBy } from 'es-toolkit';

import { useCurrentUser } from '@/contexts/SessionContext';
import { getRechargeState, type LedgerEntry } from '@/domain/wallet';
import { createUnsettledEntriesSource } from '@/repositories/ledger';

import { withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

/** The signed-in rep's recharges that await a transfer or its confirmation, newest first. */
export function usePendingRecharges(): Loadable<LedgerEntry[]> {
  const entries = useSubscription(createUnsettledEntriesSource(useCurrentUser().id));
  const pendingEntries = entries.data?.filter((entry) => getRechargeState(entry) === 'pending');
  return withData(entries, pendingEntries && orderBy(pendingEntries, ['createdAt'], ['desc']));
}
