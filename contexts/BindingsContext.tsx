import type { AppBindings } from '@/services/bindings';

import { createRequiredContext } from './create-required-context';

export const [BindingsContext, useBindings] = createRequiredContext<AppBindings>('BindingsContext');
