import { useBalance } from './useBalance';
import { useMarketplaceSettings } from './useMarketplaceSettings';

export interface SendCost {
  cost: number;
  balance: number;
}

/** What a proposal costs and what the rep has, or `null` until both are known. */
export function useSendCost(): SendCost | null {
  const { data: settings } = useMarketplaceSettings();
  const { data: balance } = useBalance();
  return settings === undefined || balance === undefined ? null : { cost: settings.proposalCost, balance };
}
