import { createCallableFunctions, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { createProfile } from './create-profile';
import { registerPushToken } from './register-push-token';

export function defineProfileFunctions(getContext: ContextProvider): FunctionDefinitions {
  return createCallableFunctions(getContext, [createProfile, registerPushToken]);
}
