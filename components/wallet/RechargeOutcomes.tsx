import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { getRechargeState, type LedgerEntry } from '@/domain/wallet';
import { formatNotificationText } from '@/locales/notification-text';

/** Says which of `entries` the operator has confirmed or rejected, in the words of its notification. */
export function RechargeOutcomes({ entries }: { entries: readonly LedgerEntry[] }): ReactNode {
  return entries.map((entry) => <OutcomeNotice key={entry.id} entry={entry} />);
}

function OutcomeNotice({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t } = useTranslation();
  const state = getRechargeState(entry);
  if (state === 'pending' || state === 'cancelled') return null;

  const { title, body } = formatNotificationText(t, {
    event: `recharge_${state}`,
    textParameters: { count: entry.amount },
  });
  return (
    <Notice
      tone={state === 'rejected' ? 'danger' : 'primary'}
      icon={state === 'rejected' ? 'close-circle-outline' : 'checkmark-circle-outline'}
      title={title}
      message={body}
    />
  );
}
