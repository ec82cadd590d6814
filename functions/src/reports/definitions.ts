import { createCallableFunctions, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { createReport } from './create-report';

export function defineReportFunctions(getContext: ContextProvider): FunctionDefinitions {
  return createCallableFunctions(getContext, [createReport]);
}
