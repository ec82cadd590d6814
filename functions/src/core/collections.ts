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

/** The collections that several features share. A feature's own one comes from `getTypedCollection`. */
export interface Collections {
  users: TypedCollection<z.output<typeof userSchema>>;
  projects: TypedCollection<z.output<typeof storedProjectSchema>>;
  media: TypedCollection<z.output<typeof projectMediaSchema>>;
  feedIndex: TypedCollection<z.output<typeof feedIndexEntrySchema>>;
  projectStats: TypedCollection<z.output<typeof storedProjectStatsSchema>>;
  proposals: TypedCollection<z.output<typeof storedProposalSchema>>;
  proposalQuotas: TypedCollection<z.output<typeof proposalQuotaSchema>>;
  blocks: TypedCollection<z.output<typeof blockSchema>>;
  wallets: TypedCollection<z.output<typeof walletSchema>>;
  ledger: TypedCollection<z.output<typeof storedLedgerEntrySchema>>;
  notifications: TypedCollection<z.output<typeof storedInboxEntrySchema>>;
}

export function createCollections(firestore: Firestore): Collections {
  return {
    users: getTypedCollection(firestore, 'users', userSchema),
    projects: getTypedCollection(firestore, 'projects', storedProjectSchema),
    media: getTypedCollection(firestore, 'media', projectMediaSchema),
    feedIndex: getTypedCollection(firestore, 'feedIndex', feedIndexEntrySchema),
    projectStats: getTypedCollection(firestore, 'projectStats', storedProjectStatsSchema),
    proposals: getTypedCollection(firestore, 'proposals', storedProposalSchema),
    proposalQuotas: getTypedCollection(firestore, 'proposalQuotas', proposalQuotaSchema),
    blocks: getTypedCollection(firestore, 'blocks', blockSchema),
    wallets: getTypedCollection(firestore, 'wallets', walletSchema),
    ledger: getTypedCollection(firestore, 'ledger', storedLedgerEntrySchema),
    notifications: getTypedCollection(firestore, 'notifications', storedInboxEntrySchema),
  };
}
