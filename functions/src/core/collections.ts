import { mapValues, omit } from 'es-toolkit';
import {
  Timestamp,
  type CollectionReference,
  type DocumentData,
  type Firestore,
} from 'firebase-admin/firestore';
import type * as z from 'zod';

import { blockSchema } from '@/domain/block';
import { projectMediaSchema } from '@/domain/media';
import { feedIndexEntrySchema } from '@/domain/project';
import { userSchema } from '@/domain/user';
import { walletSchema } from '@/domain/wallet';

import {
  proposalQuotaSchema,
  storedInboxEntrySchema,
  storedLedgerEntrySchema,
  storedProjectSchema,
  storedProjectStatsSchema,
  storedProposalSchema,
} from './stored-schemas';

/** `Model` as Firestore holds it: without `id`, and with a `Timestamp` in each field named `…At`. */
export type StoredFields<Model> = {
  [Key in Exclude<keyof Model, 'id'>]: Key extends `${string}At`
    ? Timestamp | Extract<Model[Key], null>
    : Model[Key];
};

/** Reads, `set` and `create` use the model, with epoch milliseconds. `update` and `where` use `Timestamp`s. */
export type TypedCollection<Model> = CollectionReference<Model, StoredFields<Model>>;

function encodeModel(model: DocumentData): DocumentData {
  return mapValues(omit(model, ['id']), (value: unknown, key) =>
    String(key).endsWith('At') && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
}

export function getTypedCollection<Model extends object>(
  firestore: Firestore,
  name: string,
  schema: z.ZodType<Model>,
): TypedCollection<Model> {
  return firestore.collection(name).withConverter<Model, StoredFields<Model>>({
    toFirestore: (model: DocumentData) => encodeModel(model),
    fromFirestore: (snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id }),
  });
}

const COLLECTION_SCHEMAS = {
  users: userSchema,
  projects: storedProjectSchema,
  media: projectMediaSchema,
  feedIndex: feedIndexEntrySchema,
  projectStats: storedProjectStatsSchema,
  proposals: storedProposalSchema,
  proposalQuotas: proposalQuotaSchema,
  blocks: blockSchema,
  wallets: walletSchema,
  ledger: storedLedgerEntrySchema,
  notifications: storedInboxEntrySchema,
};

/** The collections that several features share. A feature's own one comes from `getTypedCollection`. */
export type Collections = {
  [Name in keyof typeof COLLECTION_SCHEMAS]: TypedCollection<z.output<(typeof COLLECTION_SCHEMAS)[Name]>>;
};

export function createCollections(firestore: Firestore): Collections {
  const collections = mapValues(COLLECTION_SCHEMAS, (schema: z.ZodType<object>, name) =>
    getTypedCollection(firestore, name, schema),
  );
  // eslint-disable-next-line @typescript-eslint/no-unnecessary-type-assertion -- tsc rejects the return without it: mapValues loses the type of each key.
  return collections as Collections;
}
