import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { LIMITS } from '@/domain/limits';
import type { BankAccount } from '@/domain/marketplace-settings';
import type { LedgerEntry } from '@/domain/wallet';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';
import { navigateBack } from '@/utils/navigate-back';

import { RechargeFrame } from './RechargeFrame';
import { TransferCard } from './TransferCard';

interface TransferStepProps {
  pendingEntries: readonly LedgerEntry[];
  bankAccount: BankAccount | null;
  /** Shown above the instructions. */
  notice: ReactNode;
  onRequestAnother: () => void;
}

export function TransferStep({
  pendingEntries,
  bankAccount,
  notice,
  onRequestAnother,
}: TransferStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatters();
  const isOffline = useIsOffline();
  const isLimitReached = pendingEntries.length >= LIMITS.pendingRechargeCount;
  const limitHint = isLimitReached ? formatErrorCode('recharge-limit') : null;

  return (
    <RechargeFrame
      footer={
        <ActionBar hint={isOffline ? t('common.offline.actionDisabled') : limitHint}>
          <Button
            variant="outline"
            label={t('wallet.transfer.requestAnother')}
            isDisabled={isOffline || isLimitReached}
            onPress={onRequestAnother}
          />
          <Button label={t('common.done')} onPress={navigateBack} />
        </ActionBar>
      }
    >
      {notice}
      <Notice
        tone="primary"
        icon="card-outline"
        title={t('wallet.transfer.title')}
        message={t('wallet.transfer.message')}
      />
      {pendingEntries.map((entry) => (
        <TransferCard key={entry.id} entry={entry} bankAccount={bankAccount} />
      ))}
    </RechargeFrame>
  );
}
