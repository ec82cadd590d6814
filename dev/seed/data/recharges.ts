import type { LedgerStatus } from '@/domain/wallet';

import type { UserId } from './profiles';

export interface SeedRecharge {
  repId: UserId;
  packageId: 'starter' | 'standard' | 'pro';
  status: LedgerStatus;
  hoursAgo: number;
}

export const RECHARGES: SeedRecharge[] = [
  { repId: 'rep', packageId: 'standard', status: 'confirmed', hoursAgo: 1150 },
  { repId: 'rep', packageId: 'pro', status: 'rejected', hoursAgo: 300 },
  { repId: 'rep', packageId: 'starter', status: 'confirmed', hoursAgo: 40 },
  { repId: 'rep', packageId: 'standard', status: 'pending', hoursAgo: 4 },
  { repId: 'rep-stone', packageId: 'standard', status: 'confirmed', hoursAgo: 700 },
  { repId: 'rep-wood', packageId: 'pro', status: 'confirmed', hoursAgo: 1140 },
  { repId: 'rep-lighting', packageId: 'standard', status: 'confirmed', hoursAgo: 450 },
  { repId: 'rep-paint', packageId: 'standard', status: 'confirmed', hoursAgo: 800 },
  { repId: 'rep-bath', packageId: 'standard', status: 'confirmed', hoursAgo: 1130 },
  { repId: 'rep-no-points', packageId: 'starter', status: 'confirmed', hoursAgo: 1120 },
  { repId: 'rep-blocked', packageId: 'starter', status: 'confirmed', hoursAgo: 130 },
];
