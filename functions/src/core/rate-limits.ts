import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { DAY_MS, getSeoulDate } from '@/domain/calendar-date';
import { CodedError } from '@/domain/errors';
import { timestampSchema } from '@/domain/field-schemas';
import { LIMITS } from '@/domain/limits';

import { getTypedCollection, type TypedCollection } from './collections';
import type { ServerContext } from './context';
import { readDocuments } from './reads';

const DAILY_LIMITS = { publish: LIMITS.publishesPerDay, report: LIMITS.reportsPerDay };

const rateLimitSchema = z.object({ count: z.int(), expiresAt: timestampSchema });

/** `rateLimits/{id}`: how often an action was taken in the period that ends at `expiresAt`. */
export function getRateLimitCollection(
  context: ServerContext,
): TypedCollection<z.output<typeof rateLimitSchema>> {
  return getTypedCollection(context.firestore, 'rateLimits', rateLimitSchema);
}

/** Counts one `action` of the day in Korea, or refuses it at the limit. Call it before any write of `transaction`. */
export async function incrementDailyCount(
  context: ServerContext,
  transaction: Transaction,
  action: keyof typeof DAILY_LIMITS,
  userId: string,
): Promise<void> {
  const now = context.clock.now();
  const reference = getRateLimitCollection(context).doc(`${action}_${userId}_${getSeoulDate(now)}`);
  const [rateLimit] = await readDocuments(transaction, [reference]);
  const count = (rateLimit?.count ?? 0) + 1;
  if (count > DAILY_LIMITS[action]) {
    throw new CodedError(`${action}-limit`, `The daily ${action} limit is ${DAILY_LIMITS[action]}.`);
  }
  transaction.set(reference, { count, expiresAt: now + DAY_MS });
}
