import * as z from 'zod';

import { timestampSchema } from '@/domain/field-schemas';

import { getTypedCollection, type TypedCollection } from './collections';
import type { ServerContext } from './context';

const rateLimitSchema = z.object({ count: z.int(), expiresAt: timestampSchema });

/** `rateLimits/{id}`: how often an action was taken in the period that ends at `expiresAt`. */
export function getRateLimitCollection(
  context: ServerContext,
): TypedCollection<z.output<typeof rateLimitSchema>> {
  return getTypedCollection(context.firestore, 'rateLimits', rateLimitSchema);
}
