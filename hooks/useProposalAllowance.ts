import { getRemainingProposalCount } from '@/domain/sent-proposals';

import { useBalance } from './useBalance';
import { useMarketplaceSettings } from './useMarketplaceSettings';
import { useOngoingProposals } from './useOngoingProposals';

/** Each value is `undefined` until it has loaded. */
export interface ProposalAllowance {
  cost: number | undefined;
  balance: number | undefined;
  remainingCount: number | undefined;
}

/** What a proposal for the project costs the signed-in rep, and how many they may still send. */
export function useProposalAllowance(projectId: string): ProposalAllowance {
  const { data: sentProposals } = useOngoingProposals();
  return {
    cost: useMarketplaceSettings().data?.proposalCost,
    balance: useBalance().data,
    remainingCount: sentProposals && getRemainingProposalCount(sentProposals, projectId),
  };
}
