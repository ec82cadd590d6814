import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useBindings } from '@/contexts/BindingsContext';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useStores } from '@/contexts/StoresContext';
import { registerPushToken } from '@/repositories/users';

import { useIsOffline } from './useIsOffline';

/** Sends this phone's push token to the server on sign-in, on reconnecting and on returning to the app. */
export function usePushRegistration(): void {
  const { t } = useTranslation();
  const { firebase, pushService } = useBindings();
  const { push } = useStores();
  const user = useCurrentUser();
  const isOffline = useIsOffline();

  const registerDevice = useEffectEvent(async () => {
    const registration = await pushService.register({
      priority: t('inbox.channels.priority'),
      default: t('inbox.channels.default'),
    });
    push.setState({ isRefused: registration === null });
    if (registration === null || registration.token === user.pushToken) return;
    const request = registerPushToken(firebase, registration);
    push.setState(({ registrationRequests }) => ({
      registrationRequests: [...registrationRequests, request],
    }));
    await request;
  });

  useEffect(() => () => push.setState({ registrationRequests: [] }), [push, user.id]);

  useEffect(() => {
    if (isOffline) return undefined;
    // The inbox works without pushes, and the next occasion tries again.
    const attemptRegistration = (): void => void registerDevice().catch(() => undefined);
    attemptRegistration();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') attemptRegistration();
    });
    return () => subscription.remove();
  }, [isOffline, user.id]);
}

export function useIsPushRefused(): boolean {
  return useStore(useStores().push, (state) => state.isRefused);
}
