import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { RegistryContext } from '@/contexts/RegistryContext';
import { SessionContext } from '@/contexts/SessionContext';
import { StoresContext } from '@/contexts/StoresContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useAccountRegistry } from '@/hooks/useAccountRegistry';
import { useHydratedStores } from '@/hooks/useHydratedStores';
import { usePreferences } from '@/hooks/usePreferences';
import { useSessionState } from '@/hooks/useSessionState';
import { createI18n } from '@/locales/create-i18n';
import type { Account } from '@/stores/session-store';

import { DraftsProvider } from './DraftsProvider';

interface ProviderProps {
  children: ReactNode;
}

/** Renders nothing, leaving the splash screen up, until the stored session and preferences are read. */
export function AppProviders({ children }: ProviderProps): ReactNode {
  const stores = useHydratedStores();
  if (stores === null) return null;

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoresContext value={stores}>
            <PreferencesProvider>
              <ToastProvider>
                <AccountProvider>{children}</AccountProvider>
              </ToastProvider>
            </PreferencesProvider>
          </StoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PreferencesProvider({ children }: ProviderProps): ReactNode {
  const { language, themePreference } = usePreferences();
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={themePreference}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

function AccountProvider({ children }: ProviderProps): ReactNode {
  const { account, registry } = useAccountRegistry();
  return (
    <RegistryContext value={registry}>
      <SessionProvider account={account}>
        <DraftsProvider>{children}</DraftsProvider>
      </SessionProvider>
    </RegistryContext>
  );
}

function SessionProvider({ account, children }: ProviderProps & { account: Account | null }): ReactNode {
  return <SessionContext value={useSessionState(account)}>{children}</SessionContext>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
