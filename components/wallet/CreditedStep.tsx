import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatNotificationText } from '@/locales/notification-text';
import { navigateBack } from '@/utils/navigate-back';

import { RechargeFrame } from './RechargeFrame';

interface CreditedStepProps {
  pointCount: number;
  onRequestAnother: () => void;
}

/** Its buttons are where `TransferStep` has them, because the credit can arrive just before a tap. */
export function CreditedStep({ pointCount, onRequestAnother }: CreditedStepProps): ReactNode {
  const { t } = useTranslation();
  const { title, body } = formatNotificationText(t, {
    event: 'recharge_confirmed',
    textParameters: { count: pointCount },
  });

  return (
    <RechargeFrame
      footer={
        <ActionBar>
          <Button variant="outline" label={t('wallet.transfer.requestAnother')} onPress={onRequestAnother} />
          <Button label={t('common.done')} onPress={navigateBack} />
        </ActionBar>
      }
    >
      <EmptyState icon="checkmark-circle-outline" title={title} message={body} />
    </RechargeFrame>
  );
}
