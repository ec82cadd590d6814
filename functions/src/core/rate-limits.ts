import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { DAY_MS, getSeoulDate } from '@/domain/calendar-date';
import { CodedError } from '@/domain/errors';
import { timestampSchema } from '@/domain/field-schemas';
import { LIMITS } from '@/domain/limits';

import { getTypedCollection, type TypedCollection } from './collections';
import type { ServerContext } from './context';
import { readDocuments, type DocumentReader } from './reads';

const DAILY_LIMITS = { publish: LIMITS.publishesPerDay, report: LIMITS.reportsPerDay };
type LimitedAction = keyof typeof DAILY_LIMITS;

const rateLimitSchema = z.object({ count: z.int(), expiresAt: timestampSchema });
type RateLimit = z.output<typeof rateLimitSchema>;

/** `rateLimits/{id}`: how often an action was taken in the period that ends at `expiresAt`. */
export function getRateLimitCollection(context: ServerContext): TypedCollection<RateLimit> {
  return getTypedCollection(context.firestore, 'rateLimits', rateLimitSchema);
}

export function getDailyCountReference(
  context: ServerContext,
  action: LimitedAction,
  userId: string,
): DocumentReference<RateLimit> {
  return getRateLimitCollection(context).doc(`${action}_${userId}_${getSeoulDate(context.clock.now())}`);
}

/** Counts one `action` of the day in Korea, or refuses it at the limit. Call it before any write of `transaction`. */
export async function incrementDailyCount(
  context: ServerContext,
  { transaction, reader }: { transaction: Transaction; reader: DocumentReader },
  action: LimitedAction,
  userId: string,
): Promise<void> {
  const reference = getDailyCountReference(context, action, userId);
  const [rateLimit] = await readDocuments(reader, [reference]);
  const count = (rateLimit?.count ?? 0) + 1;
  if (count > DAILY_LIMITS[action]) {
    throw new CodedError(`${action}-limit`, `The daily ${action} limit is ${DAILY_LIMITS[action]}.`);
  }
  transaction.set(reference, { count, expiresAt: context.clock.now() + DAY_MS });
}
