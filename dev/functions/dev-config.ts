import { FUNCTIONS_REGION } from '@/domain/callables';
import type { ServerConfig } from '@/functions/src/bindings';

import { EMULATOR_PROJECT_ID, getLoopbackUrl } from '../emulators/ports';

export const DEV_SERVER_CONFIG: ServerConfig = {
  operatorEmail: 'operator@example.com',
  signInLinkUrl: `${getLoopbackUrl('functions')}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/openSignInLink`,
  appSignInUrl: `${getLoopbackUrl('app')}/sign-in`,
};
