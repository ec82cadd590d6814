import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { createI18n } from '@/locales/create-i18n';
import { getDeviceLanguage } from '@/stores/preferences-store';

/** The error boundary. It replaces the app's providers too, so it follows the phone's language and theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const [i18n] = useState(() => createI18n(getDeviceLanguage()));

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference="system">
        <SafeAreaProvider>
          <MessageScreen
            icon="construct-outline"
            tone="danger"
            title={i18n.t('auth.crash.title')}
            message={i18n.t('auth.crash.message')}
            action={{ label: i18n.t('common.retry'), onPress: () => void retry() }}
          />
        </SafeAreaProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}
