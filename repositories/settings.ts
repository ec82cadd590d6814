import { marketplaceSettingsSchema, type MarketplaceSettings } from '@/domain/marketplace-settings';
import { createDocumentSource } from '@/services/subscriptions/firestore-sources';
import type { Source } from '@/services/subscriptions/source';

export function createMarketplaceSettingsSource(): Source<MarketplaceSettings | null> {
  return createDocumentSource('settings/marketplace', marketplaceSettingsSchema);
}
