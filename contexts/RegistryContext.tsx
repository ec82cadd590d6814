import type { SubscriptionRegistry } from '@/services/subscriptions/subscription-registry';

import { createRequiredContext } from './create-required-context';

export const [RegistryContext, useRegistry] = createRequiredContext<SubscriptionRegistry>('RegistryContext');
