import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useCurrentUser } from '@/contexts/SessionContext';
import { formatNumber } from '@/domain/money';
import { useBalance } from '@/hooks/useBalance';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const deletion = useDeleteAccount();

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t('settings.deletion.title')}
      footer={
        <>
          <Button
            variant="danger"
            label={t('settings.deletion.confirm')}
            isLoading={deletion.isPending}
            onPress={deletion.run}
          />
          <Button variant="outline" label={t('settings.deletion.cancel')} onPress={onClose} />
        </>
      }
    >
      <Typography tone="muted">{t(`settings.deletion.${role}`)}</Typography>
      {role === 'rep' && <LostPointsNotice />}
    </BottomSheet>
  );
}

function LostPointsNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: balance = 0 } = useBalance();
  if (balance === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('settings.deletion.lostPoints', { count: balance, amount: formatNumber(balance) })}
    />
  );
}
