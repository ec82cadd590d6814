import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { SectionCard } from '@/components/ui/SectionCard';
import type { Proposal } from '@/domain/proposal';
import { useFormatters } from '@/hooks/useFormatters';

/** When the proposal was sent, viewed, liked and refunded, and what it cost. */
export function ProposalActivity({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const events = [
    { name: 'sent', timeMs: proposal.createdAt },
    { name: 'viewed', timeMs: proposal.viewedAt },
    { name: 'liked', timeMs: proposal.likedAt },
    { name: 'refunded', timeMs: proposal.refundedAt },
  ] as const;

  return (
    <SectionCard
      icon="pulse-outline"
      title={t('myProposals.activity.title')}
      caption={t('myProposals.activity.cost', { count: proposal.pointsSpent })}
    >
      {events.map(
        ({ name, timeMs }) =>
          timeMs !== null && (
            <KeyValueRow
              key={name}
              label={t(`myProposals.activity.${name}`)}
              value={`${formatDate(timeMs)} ${formatClockTime(timeMs)}`}
            />
          ),
      )}
    </SectionCard>
  );
}
