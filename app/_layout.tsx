import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/root/AppProviders';
import { RootNavigator } from '@/components/root/RootNavigator';

export { CrashScreen as ErrorBoundary } from '@/components/root/CrashScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
