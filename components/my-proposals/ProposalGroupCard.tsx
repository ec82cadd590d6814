import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { isProposalOverdue } from '@/domain/proposal';
import type { ProposalGroup } from '@/domain/sent-proposals';
import { spacing } from '@/theme/tokens';

import { ProposalProjectHeading } from './ProposalProjectHeading';
import { SentProposalRow } from './SentProposalRow';
import { UnopenedNotice } from './UnopenedNotice';

export function ProposalGroupCard({ group, nowMs }: { group: ProposalGroup; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ProposalProjectHeading
        proposal={group.latestProposal}
        detail={t('myProposals.proposalCount', { count: group.proposals.length })}
      />
      {group.proposals.map((proposal) => (
        <Fragment key={proposal.id}>
          <SentProposalRow proposal={proposal} />
          {isProposalOverdue(proposal, nowMs) && <UnopenedNotice proposal={proposal} nowMs={nowMs} />}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacing.md, paddingTop: spacing.md },
});
