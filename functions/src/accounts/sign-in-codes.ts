import { randomBytes } from 'node:crypto';

import * as z from 'zod';

import { optionalTimestampSchema, timestampSchema } from '@/domain/field-schemas';

import { getTypedCollection, type TypedCollection } from '../core/collections';
import type { ServerContext } from '../core/context';

const CODE_BYTE_LENGTH = 32;

/** `signInCodes/{SHA-256 of the code}`. A redeemed code stays, because it counts toward the hourly limit. */
const signInCodeSchema = z.object({
  email: z.string(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
  redeemedAt: optionalTimestampSchema,
});

/** Hexadecimal, because mail programs drop a trailing `-` or `_` when they detect a link in text. */
export const codeTextSchema = z.hex().length(CODE_BYTE_LENGTH * 2);

export function createSignInCode(): string {
  return randomBytes(CODE_BYTE_LENGTH).toString('hex');
}

export function getSignInCodes(context: ServerContext): TypedCollection<z.output<typeof signInCodeSchema>> {
  return getTypedCollection(context.firestore, 'signInCodes', signInCodeSchema);
}
