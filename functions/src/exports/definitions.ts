import { createCallableFunctions, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { exportWorkbook } from './export-workbook';

export function defineExportFunctions(getContext: ContextProvider): FunctionDefinitions {
  return createCallableFunctions(getContext, [exportWorkbook]);
}
