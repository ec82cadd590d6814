import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { formatNotificationText } from '@/locales/notification-text';

import { RechargeFrame } from './RechargeFrame';
import { TransferActionBar } from './TransferActionBar';

interface CreditedStepProps {
  pointCount: number;
  onRequestAnother: () => void;
}

export function CreditedStep({ pointCount, onRequestAnother }: CreditedStepProps): ReactNode {
  const { t } = useTranslation();
  const { title, body } = formatNotificationText(t, {
    event: 'recharge_confirmed',
    textParameters: { count: pointCount },
  });

  return (
    <RechargeFrame footer={<TransferActionBar onRequestAnother={onRequestAnother} />}>
      <EmptyState icon="checkmark-circle-outline" title={title} message={body} />
    </RechargeFrame>
  );
}
