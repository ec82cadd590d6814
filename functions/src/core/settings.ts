import type { DocumentReference } from 'firebase-admin/firestore';

import { marketplaceSettingsSchema, type MarketplaceSettings } from '@/domain/marketplace-settings';

import { getTypedCollection } from './collections';
import type { ServerContext } from './context';

/** What applies until the operator creates `settings/marketplace`. */
export const DEFAULT_SETTINGS = marketplaceSettingsSchema.parse({});

export function getSettingsReference(context: ServerContext): DocumentReference<MarketplaceSettings> {
  return getTypedCollection(context.firestore, 'settings', marketplaceSettingsSchema).doc('marketplace');
}
