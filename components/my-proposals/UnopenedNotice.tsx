import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { DAY_MS } from '@/domain/calendar-date';
import type { Proposal } from '@/domain/proposal';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWithdrawProposal } from '@/hooks/useWithdrawProposal';

/** Points out a proposal that the designer has left unopened, and offers its refund. */
export function UnopenedNotice({ proposal, nowMs }: { proposal: Proposal; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const withdraw = useWithdrawProposal();
  const message = t('myProposals.unopened.message', {
    count: Math.floor((nowMs - proposal.createdAt) / DAY_MS),
  });

  if (isOffline)
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title={message}
        message={t('myProposals.unopened.offline')}
      />
    );
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={message}
      action={{
        label: t('myProposals.unopened.action', { count: proposal.pointsSpent }),
        onPress: () => withdraw.run(proposal),
      }}
    />
  );
}
