import { requestRecharge } from '@/functions/src/wallet/recharge-requests';
import { settleRecharge } from '@/functions/src/wallet/settle-recharge';

import type { SeedRecharge } from '../data/recharges';
import { createLogin, type SeedEvent } from './seed-event';

/** The rep's request, and the status that the operator then types into the console. */
export function createRechargeEvent({ repId, packageId, status, hoursAgo }: SeedRecharge): SeedEvent {
  return {
    hoursAgo,
    async run(context) {
      const data = { requestId: `${repId}-${packageId}-${status}`, packageId };
      const { entryId } = await requestRecharge(context, { login: createLogin(repId), data });
      await context.collections.ledger.doc(entryId).update({ status });
      await settleRecharge(context, entryId);
    },
  };
}
