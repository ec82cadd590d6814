import { useProposalAllowance } from './useProposalAllowance';

export interface SendCost {
  cost: number;
  balance: number;
}

/** What a proposal costs and what the rep has, or `null` until both are known. */
export function useSendCost(projectId: string): SendCost | null {
  const { cost, balance } = useProposalAllowance(projectId);
  return cost === undefined || balance === undefined ? null : { cost, balance };
}
