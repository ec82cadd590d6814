import { createCallableFunctions, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';

export function defineReportFunctions(getContext: ContextProvider): FunctionDefinitions {
  return createCallableFunctions(getContext, []);
}
