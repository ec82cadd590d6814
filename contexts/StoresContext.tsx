import type { AppStores } from '@/stores/app-stores';

import { createRequiredContext } from './create-required-context';

export const [StoresContext, useStores] = createRequiredContext<AppStores>('StoresContext');
