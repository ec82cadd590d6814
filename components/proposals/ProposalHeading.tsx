import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { formatKrw } from '@/domain/money';
import type { Proposal } from '@/domain/proposal';
import { useQuoteText } from '@/hooks/useQuoteText';
import { spacing } from '@/theme/tokens';

import { ProposalStatusBadge } from './ProposalStatusBadge';

/** The top of a proposal's detail screen: brand, status, product and unit price. */
export function ProposalHeading({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const { formatPerUnit, formatVatBasis } = useQuoteText();
  return (
    <View style={styles.heading}>
      <View style={styles.brandLine}>
        <Typography variant="label" tone="muted" style={styles.brand}>
          {`${proposal.brand} · ${t(`catalog.category.${proposal.category}`)}`}
        </Typography>
        <ProposalStatusBadge proposal={proposal} />
      </View>
      <Typography variant="title" role="heading" selectable>
        {proposal.productName}
      </Typography>
      <View style={styles.priceLine}>
        <Typography variant="display" isTabular>
          {formatKrw(proposal.unitPrice)}
        </Typography>
        <Typography tone="muted">{`${formatPerUnit(proposal.unit)}, ${formatVatBasis(proposal.isVatIncluded)}`}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  brandLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  brand: { flex: 1 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
