import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { SectionCard } from '@/components/ui/SectionCard';
import type { BankAccount } from '@/domain/marketplace-settings';
import { formatKrw, formatNumber } from '@/domain/money';
import type { LedgerEntry } from '@/domain/wallet';
import { useCancelRecharge } from '@/hooks/useCancelRecharge';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';

import { CopyableRow } from './CopyableRow';

/** A pending recharge, with all that the rep types into their banking app. */
export function TransferCard({
  entry,
  bankAccount,
}: {
  entry: LedgerEntry;
  bankAccount: BankAccount | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOffline = useIsOffline();
  const cancelRecharge = useCancelRecharge();

  return (
    <SectionCard
      icon="hourglass-outline"
      tone="warning"
      title={t('wallet.points', { count: entry.amount, amount: formatNumber(entry.amount) })}
      caption={t('wallet.transfer.requested', { time: formatDateTime(entry.createdAt) })}
      trailing={
        <View>
          <Badge tone="warning" label={t('wallet.rechargeState.pending')} />
        </View>
      }
    >
      <Divider />
      {bankAccount === null ? (
        <Notice tone="warning" message={t('wallet.transfer.noAccount')} />
      ) : (
        <CopyableRow
          label={t('wallet.transfer.account')}
          value={bankAccount.accountNumber}
          caption={`${bankAccount.bankName} · ${bankAccount.accountHolder}`}
        />
      )}
      {entry.priceKrw !== null && (
        <CopyableRow
          label={t('wallet.transfer.amount')}
          value={formatKrw(entry.priceKrw)}
          copiedText={String(entry.priceKrw)}
        />
      )}
      {entry.transferCode !== null && (
        <CopyableRow
          label={t('wallet.transfer.code')}
          value={entry.transferCode}
          caption={t('wallet.transfer.codeHint')}
        />
      )}
      <Button
        variant="outline"
        size="compact"
        label={t('wallet.cancel.action')}
        isDisabled={isOffline}
        isLoading={cancelRecharge.isPending}
        onPress={() => cancelRecharge.run(entry.id)}
      />
    </SectionCard>
  );
}
