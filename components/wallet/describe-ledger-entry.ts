import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { getRechargeState, type LedgerEntry } from '@/domain/wallet';
import type { Tone } from '@/theme/tokens';

export interface LedgerEntryDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string | null;
}

const RECHARGE_APPEARANCES = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  confirmed: { icon: 'wallet-outline', tone: 'primary' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
} as const;

export function describeLedgerEntry(entry: LedgerEntry, t: TFunction): LedgerEntryDescription {
  switch (entry.type) {
    case 'recharge': {
      const state = getRechargeState(entry);
      return {
        ...RECHARGE_APPEARANCES[state],
        title: t('wallet.recharge'),
        detail: t(`wallet.rechargeDetail.${state}`),
      };
    }
    case 'spend':
      return {
        icon: 'paper-plane-outline',
        tone: 'neutral',
        title: entry.projectTitle || t('wallet.entry.spend'),
        detail: entry.productName,
      };
    case 'refund':
      return {
        icon: 'return-down-back-outline',
        tone: 'primary',
        title: t('wallet.entry.refund'),
        detail: entry.refundReason && t(`wallet.refundReason.${entry.refundReason}`),
      };
    case 'adjustment':
      return {
        icon: 'swap-vertical-outline',
        tone: 'info',
        title: t('wallet.entry.adjustment'),
        detail: t('wallet.entry.adjustmentDetail'),
      };
  }
}
