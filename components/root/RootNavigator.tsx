import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { ScreenStack } from '@/components/layout/ScreenStack';
import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { PortalHost } from '@/components/ui/PortalHost';
import { useSession } from '@/contexts/SessionContext';
import { useIsSessionSettled } from '@/hooks/useIsSessionSettled';

import { AccountEffects } from './AccountEffects';
import { ProfileUnavailableScreen } from './ProfileUnavailableScreen';
import { StartupScreen } from './StartupScreen';
import { useClosePortals } from './useClosePortals';

export function RootNavigator(): ReactNode {
  const { phase } = useSession();
  const isSessionSettled = useIsSessionSettled();
  useClosePortals();

  // The guards would discard a launch link if they ran before the session has settled.
  const [hasStarted, setHasStarted] = useState(false);
  if (!hasStarted && isSessionSettled) setHasStarted(true);

  useEffect(() => {
    void hideAsync();
  }, []);

  const pendingScreen = phase === 'profileUnavailable' ? <ProfileUnavailableScreen /> : <StartupScreen />;

  return (
    <ConfirmProvider>
      <PortalHost>{hasStarted ? <GuardedRoutes /> : pendingScreen}</PortalHost>
    </ConfirmProvider>
  );
}

/** Gives each session phase its routes. A route that the phase does not allow redirects to the index route. */
function GuardedRoutes(): ReactNode {
  const session = useSession();
  const role = session.phase === 'ready' ? session.user.role : null;

  return (
    <>
      <ScreenStack>
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={session.phase === 'signedOut'} redirectTo="/">
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={session.phase === 'needsProfile'} redirectTo="/">
          <Stack.Screen name="(onboarding)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={role === 'designer'} redirectTo="/">
          <Stack.Screen name="designer" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'rep'} redirectTo="/">
          <Stack.Screen name="rep" />
        </Stack.Protected>
        <Stack.Protected guard={role !== null} redirectTo="/">
          <Stack.Screen name="(shared)" />
        </Stack.Protected>
      </ScreenStack>
      {role !== null && <AccountEffects />}
    </>
  );
}
