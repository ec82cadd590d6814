import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { useSignOut } from '@/hooks/useSignOut';

/** Shown when the user is signed in, this phone has no saved profile, and the server is out of reach. */
export function ProfileUnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <MessageScreen
      icon="cloud-offline-outline"
      tone="warning"
      title={t('auth.profileUnavailable.title')}
      message={t('auth.profileUnavailable.message')}
      secondaryAction={{ label: t('settings.signOut'), onPress: signOut.run }}
    />
  );
}
