import {
  createCallableFunctions,
  createDocumentTrigger,
  hasChangedField,
  type DocumentChange,
  type FunctionDefinitions,
} from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { applyAdjustment } from './apply-adjustment';
import { cancelRecharge, requestRecharge } from './recharge-requests';
import { settleRecharge } from './settle-recharge';

function isRechargeStatusChange(change: DocumentChange): boolean {
  return change.after.get('type') === 'recharge' && hasChangedField(change, ['status']);
}

function isUnprocessedAdjustment({ after }: DocumentChange): boolean {
  return after.exists && !after.get('result');
}

export function defineWalletFunctions(getContext: ContextProvider): FunctionDefinitions {
  return {
    ...createCallableFunctions(getContext, [requestRecharge, cancelRecharge]),
    settleRecharge: createDocumentTrigger(getContext, 'ledger', settleRecharge, isRechargeStatusChange),
    applyAdjustment: createDocumentTrigger(
      getContext,
      'adjustments',
      applyAdjustment,
      isUnprocessedAdjustment,
    ),
  };
}
