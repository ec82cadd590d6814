import { collection, orderBy, query, where } from 'firebase/firestore';

import type { CallableInput } from '@/domain/callables';
import { ledgerEntrySchema, type LedgerEntry, type LedgerType } from '@/domain/wallet';
import { callFunction } from '@/services/firebase/call-function';
import type { FirebaseClient } from '@/services/firebase/client';
import { createPageSource, createQuerySource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export const LEDGER_PAGE_SIZE = 30;

/** Newest first. A `null` type selects every entry. */
export function createLedgerSource(
  repId: string,
  type: LedgerType | null,
  maxCount: number,
): Source<LedgerEntry[]> {
  const typeFilters = type === null ? [] : [where('type', '==', type)];
  const key = `ledger?type=${type ?? ''}&limit=${maxCount}`;
  return createPageSource(key, ledgerEntrySchema, maxCount, (firestore) =>
    query(
      collection(firestore, 'ledger'),
      where('repId', '==', repId),
      ...typeFilters,
      orderBy('createdAt', 'desc'),
    ),
  );
}

/** The recharges that have not been credited: pending, rejected or cancelled. */
export function createUnsettledEntriesSource(repId: string): Source<LedgerEntry[]> {
  return createQuerySource('ledger?unsettled', ledgerEntrySchema, (firestore) =>
    query(collection(firestore, 'ledger'), where('repId', '==', repId), where('settledAt', '==', null)),
  );
}

export async function requestRecharge(
  firebase: FirebaseClient,
  input: CallableInput<'requestRecharge'>,
): Promise<void> {
  await callFunction(firebase, 'requestRecharge', input);
}

export async function cancelRecharge(firebase: FirebaseClient, entryId: string): Promise<void> {
  await callFunction(firebase, 'cancelRecharge', { entryId });
}
