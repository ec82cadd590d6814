import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuthRequests } from '@/hooks/useAuthRequests';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSignOut } from '@/hooks/useSignOut';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  const { requestPasswordReset } = useAuthRequests();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const email = session.phase === 'signedOut' ? '' : session.account.email;
  const resetPassword = useAsyncAction(async () => {
    await requestPasswordReset(email);
    showToast({ message: t('settings.passwordMailSent', { email }) });
  });
  const offlineCaption = isOffline ? t('common.offline.actionDisabled') : undefined;

  return (
    <Card>
      <ListRow
        icon="key-outline"
        tone="neutral"
        title={t('settings.setPassword')}
        caption={offlineCaption}
        isDisabled={isOffline || resetPassword.isPending}
        onPress={resetPassword.run}
      />
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('settings.signOut')}
        caption={offlineCaption}
        isDisabled={isOffline || signOut.isPending}
        onPress={signOut.run}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('settings.deletion.open')}
        caption={offlineCaption}
        isDisabled={isOffline}
        onPress={() => setIsDeletionOpen(true)}
      />
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </Card>
  );
}
