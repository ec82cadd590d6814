import { createScheduledFunction, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { purgeExpiredData } from './purge-expired-data';

export function defineMaintenanceFunctions(getContext: ContextProvider): FunctionDefinitions {
  return { purgeExpiredData: createScheduledFunction(getContext, '0 4 * * *', purgeExpiredData) };
}
