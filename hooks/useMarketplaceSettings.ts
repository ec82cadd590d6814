import { marketplaceSettingsSchema, type MarketplaceSettings } from '@/domain/marketplace-settings';
import { createMarketplaceSettingsSource } from '@/repositories/settings';

import { withData, type Loadable } from './loadable';
import { useSubscription } from './useSubscription';

const DEFAULT_SETTINGS = marketplaceSettingsSchema.parse({});

export function useMarketplaceSettings(): Loadable<MarketplaceSettings> {
  const settings = useSubscription(createMarketplaceSettingsSource());
  return withData(settings, settings.data ?? DEFAULT_SETTINGS);
}
