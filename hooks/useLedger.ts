import { useCurrentUser } from '@/contexts/SessionContext';
import type { LedgerEntry, LedgerType } from '@/domain/wallet';
import { createLedgerSource, LEDGER_PAGE_SIZE } from '@/repositories/ledger';

import { usePagedSubscription, type PagedLoadable } from './usePagedSubscription';

/** The signed-in rep's entries of `type`, or all of them, newest first. */
export function useLedger(type: LedgerType | null): PagedLoadable<LedgerEntry> {
  const repId = useCurrentUser().id;
  return usePagedSubscription((maxCount) => createLedgerSource(repId, type, maxCount), LEDGER_PAGE_SIZE);
}
