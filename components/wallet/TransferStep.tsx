import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { LIMITS } from '@/domain/limits';
import type { BankAccount } from '@/domain/marketplace-settings';
import type { LedgerEntry } from '@/domain/wallet';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';

import { RechargeFrame } from './RechargeFrame';
import { TransferActionBar } from './TransferActionBar';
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
  const restriction = isOffline ? t('common.offline.actionDisabled') : limitHint;

  return (
    <RechargeFrame
      footer={<TransferActionBar restriction={restriction} onRequestAnother={onRequestAnother} />}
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
