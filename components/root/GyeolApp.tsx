import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { BindingsContext } from '@/contexts/BindingsContext';
import type { AppBindings } from '@/services/bindings';

const routeContext = require.context('../../app');

/** The whole app. Each entry point renders it with its own bindings. */
export function GyeolApp({ bindings }: { bindings: AppBindings }): ReactNode {
  return (
    <BindingsContext value={bindings}>
      <ExpoRoot context={routeContext} />
    </BindingsContext>
  );
}
