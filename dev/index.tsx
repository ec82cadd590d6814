import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { GyeolApp } from '@/components/root/GyeolApp';

import { loadDevBindings } from './entry/load-dev-bindings';

const bindingsPromise = loadDevBindings();

function BoundApp(): ReactElement {
  return <GyeolApp bindings={use(bindingsPromise)} />;
}

function DevApp(): ReactElement {
  return (
    <Suspense>
      <BoundApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
