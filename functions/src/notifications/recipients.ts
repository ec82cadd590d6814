import { uniq } from 'es-toolkit';
import type { Filter } from 'firebase-admin/firestore';
import * as z from 'zod';

import { userSchema } from '@/domain/user';

import { getTypedCollection, type TypedCollection } from '../core/collections';
import type { ServerContext } from '../core/context';
import { readDocuments, readPages } from '../core/reads';

const REP_PAGE_SIZE = 5000;

const { shape } = userSchema;

/** Users write these fields themselves, and one malformed profile must not stop everyone's notifications. */
const recipientSchema = z.object({
  id: shape.id,
  regions: shape.regions.catch([]),
  categories: shape.categories.catch([]),
  language: shape.language.catch('ko'),
  notifPrefs: shape.notifPrefs.catch({}),
  pushToken: shape.pushToken.catch(null),
  pushPlatform: shape.pushPlatform.catch(null),
  deletionRequestedAt: shape.deletionRequestedAt,
});
export type Recipient = z.output<typeof recipientSchema>;

export function getRecipientCollection(context: ServerContext): TypedCollection<Recipient> {
  return getTypedCollection(context.firestore, 'users', recipientSchema);
}

export function isActiveRecipient(recipient: Recipient | null): recipient is Recipient {
  return recipient?.deletionRequestedAt === null;
}

/** Leaves out accounts that are deleted or being deleted. */
export async function readRecipients(
  context: ServerContext,
  userIds: readonly string[],
): Promise<Recipient[]> {
  const collection = getRecipientCollection(context);
  const references = uniq(userIds).map((userId) => collection.doc(userId));
  return (await readDocuments(context.firestore, references)).filter(isActiveRecipient);
}

/** Yields the reps that match `filter`, a page at a time and with only the fields of a `Recipient`. */
export async function* readRepPages(context: ServerContext, filter: Filter): AsyncGenerator<Recipient[]> {
  const query = getRecipientCollection(context)
    .where('role', '==', 'rep')
    .where(filter)
    .select(...recipientSchema.omit({ id: true }).keyof().options);
  // `select` keeps the converter, although its type says otherwise.
  for await (const page of readPages(query, REP_PAGE_SIZE)) {
    yield page.map((snapshot) => snapshot.data() as Recipient);
  }
}
