import {
  createCallableFunctions,
  createDocumentTrigger,
  isCreation,
  type FunctionDefinitions,
} from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { createReport } from './create-report';
import { mailReport } from './mail-report';

export function defineReportFunctions(getContext: ContextProvider): FunctionDefinitions {
  return {
    ...createCallableFunctions(getContext, [createReport]),
    mailReport: createDocumentTrigger(getContext, 'reports', mailReport, isCreation),
  };
}
