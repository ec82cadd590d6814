import { createCallableFunctions, type FunctionDefinitions } from '../core/cloud-functions';
import type { ContextProvider } from '../core/context';
import { signMediaUrls } from './sign-media-urls';

export function defineMediaFunctions(getContext: ContextProvider): FunctionDefinitions {
  return createCallableFunctions(getContext, [signMediaUrls]);
}
