import { createScheduledFunction, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { sendDailyDigest } from './send-daily-digest';

export function defineDigestFunctions(getContext: ContextProvider): FunctionDefinitions {
  return { sendDailyDigest: createScheduledFunction(getContext, '0 9 * * *', sendDailyDigest) };
}
