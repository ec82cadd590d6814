import { once } from 'es-toolkit';
import type { App } from 'firebase-admin/app';

import { defineAccountFunctions } from './accounts/definitions';
import type { ServerBindings } from './bindings';
import type { FunctionDefinitions } from './core/cloud-functions';
import { createServerContext } from './core/context';
import { defineExportFunctions } from './exports/definitions';
import { defineMaintenanceFunctions } from './maintenance/definitions';
import { defineMediaFunctions } from './media/definitions';
import { defineProfileFunctions } from './profiles/definitions';
import { defineReportFunctions } from './reports/definitions';

/** Returns every Cloud Function by name. `createBindings` runs at the first invocation, when secrets exist. */
export function createFunctions(app: App, createBindings: () => ServerBindings): FunctionDefinitions {
  const getContext = once(() => createServerContext(app, createBindings()));
  return {
    ...defineAccountFunctions(getContext),
    ...defineExportFunctions(getContext),
    ...defineMaintenanceFunctions(getContext),
    ...defineMediaFunctions(getContext),
    ...defineProfileFunctions(getContext),
    ...defineReportFunctions(getContext),
  };
}
