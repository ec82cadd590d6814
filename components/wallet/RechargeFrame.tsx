import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { BalancePill } from '@/components/layout/BalancePill';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';

export function RechargeFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame
      header={
        <ScreenHeader title={t('wallet.recharge')} caption={t('wallet.caption')} right={<BalancePill />} />
      }
      banner={<ConnectionBanner />}
      footer={footer}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </ScreenFrame>
  );
}
