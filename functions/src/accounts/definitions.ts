import { createCallableFunctions, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';

export function defineAccountFunctions(getContext: ContextProvider): FunctionDefinitions {
  return createCallableFunctions(getContext, []);
}
