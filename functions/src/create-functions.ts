import { once } from 'es-toolkit';
import type { App } from 'firebase-admin/app';

import { defineAccountFunctions } from './accounts/definitions';
import type { ServerBindings } from './bindings';
import { defineBlockFunctions } from './blocks/definitions';
import type { FunctionDefinitions } from './core/cloud-functions';
import { createServerContext } from './core/context';
import { defineDigestFunctions } from './digest/definitions';
import { defineExportFunctions } from './exports/definitions';
import { defineMaintenanceFunctions } from './maintenance/definitions';
import { defineMediaFunctions } from './media/definitions';
import { defineProfileFunctions } from './profiles/definitions';
import { defineProjectFunctions } from './projects/definitions';
import { defineProposalFunctions } from './proposals/definitions';
import { defineReportFunctions } from './reports/definitions';
import { defineWalletFunctions } from './wallet/definitions';

/** Returns every Cloud Function by name. `createBindings` runs at the first invocation, when secrets exist. */
export function createFunctions(app: App, createBindings: () => ServerBindings): FunctionDefinitions {
  const getContext = once(() => createServerContext(app, createBindings()));
  return {
    ...defineAccountFunctions(getContext),
    ...defineBlockFunctions(getContext),
    ...defineDigestFunctions(getContext),
    ...defineExportFunctions(getContext),
    ...defineMaintenanceFunctions(getContext),
    ...defineMediaFunctions(getContext),
    ...defineProfileFunctions(getContext),
    ...defineProjectFunctions(getContext),
    ...defineProposalFunctions(getContext),
    ...defineReportFunctions(getContext),
    ...defineWalletFunctions(getContext),
  };
}
