import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MetaItem } from '@/components/ui/MetaItem';
import { Typography } from '@/components/ui/Typography';
import { formatKrw } from '@/domain/money';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { useFormatters } from '@/hooks/useFormatters';
import { useQuoteText } from '@/hooks/useQuoteText';
import { spacing } from '@/theme/tokens';
import { openProposal } from '@/utils/designer-routes';

import { ProposalLikeButton } from './ProposalLikeButton';
import { ProposalStatusBadge } from './ProposalStatusBadge';
import { ProposalThumbnail } from './ProposalThumbnail';
import { SelectionToggle } from './SelectionToggle';

export const PROPOSAL_ROW_THUMBNAIL_SIZE = 88;

interface ProposalRowProps {
  assessed: AssessedProposal;
  showsCategory: boolean;
  isSelected?: boolean;
  /** Shows the checkbox that selects the proposal for comparison. */
  onToggleSelection?: (proposalId: string) => void;
}

function ComparableCost({ assessed }: { assessed: AssessedProposal }): ReactNode {
  const { t } = useTranslation();
  const { formatPricePerM2 } = useQuoteText();
  const { comparableCost, requirement, isLowest } = assessed;

  function formatCost(): string {
    if (comparableCost === null) return requirement === null ? '' : t('quotes.notComparable');
    const cost =
      requirement === null
        ? formatPricePerM2(comparableCost)
        : t('proposals.totalAmount', { amount: formatKrw(comparableCost) });
    return isLowest ? t('proposals.lowestCost', { cost }) : cost;
  }

  return (
    <Typography
      variant={isLowest ? 'captionStrong' : 'caption'}
      tone={isLowest ? 'primary' : 'muted'}
      isTabular
    >
      {formatCost()}
    </Typography>
  );
}

function QuoteCaveats({ assessed }: { assessed: AssessedProposal }): ReactNode {
  const { t } = useTranslation();
  const { formatQuotedFor } = useQuoteText();
  const { proposal, requirement, quote, isExpired, isAfterProjectEnd } = assessed;
  const caveats = [
    isExpired && t('quotes.marks.expired'),
    isAfterProjectEnd && t('quotes.marks.afterProjectEnd'),
    quote.totalAmount !== null && proposal.deliveryFee === null && t('quotes.deliveryNotStated'),
    formatQuotedFor(proposal.quotedRequirement, requirement),
  ].filter(Boolean);

  if (caveats.length === 0) return null;
  return (
    <Typography variant="caption" tone="warning">
      {caveats.join(' · ')}
    </Typography>
  );
}

function ProposalRowContent({
  assessed,
  showsCategory,
  isSelected = false,
  onToggleSelection,
}: ProposalRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatPerUnit, formatVatBasis } = useQuoteText();
  const { proposal } = assessed;

  // The checkbox and the heart are siblings of the main button, so that a screen reader reaches all three.
  return (
    <Card isSelected={isSelected} style={styles.card}>
      <ImageTouchable
        imagePath={proposal.imagePaths[0] ?? null}
        onPress={() => openProposal(proposal)}
        style={styles.content}
      >
        <ProposalThumbnail proposal={proposal} size={PROPOSAL_ROW_THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <View style={styles.brandLine}>
            <Typography variant="caption" tone="muted" numberOfLines={2} style={styles.brand}>
              {showsCategory
                ? `${t(`catalog.category.${proposal.category}`)} · ${proposal.brand}`
                : proposal.brand}
            </Typography>
            {proposal.status === 'sent' && <Badge tone="info" label={t('proposals.new')} />}
            {proposal.status === 'accepted' && <ProposalStatusBadge proposal={proposal} />}
          </View>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {proposal.productName}
          </Typography>
          <View style={styles.priceLine}>
            <Typography variant="heading" isTabular>
              {formatKrw(proposal.unitPrice)}
            </Typography>
            <Typography variant="caption" tone="muted">
              {`${formatPerUnit(proposal.unit)}, ${formatVatBasis(proposal.isVatIncluded)}`}
            </Typography>
          </View>
          <View style={styles.costLine}>
            <ComparableCost assessed={assessed} />
            <MetaItem icon="cube-outline" label={formatDate(proposal.deliveryDate)} />
          </View>
          <QuoteCaveats assessed={assessed} />
        </View>
      </ImageTouchable>
      {onToggleSelection && (
        <SelectionToggle
          label={t('proposals.select', { product: proposal.productName })}
          isSelected={isSelected}
          onToggle={() => onToggleSelection(proposal.id)}
          style={styles.toggle}
        />
      )}
      <View style={styles.like}>
        <ProposalLikeButton proposal={proposal} />
      </View>
    </Card>
  );
}

/** Each snapshot assesses the whole list again, so props are compared by value to skip the unchanged rows. */
export const ProposalRow = memo(ProposalRowContent, isEqual);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, padding: 0 },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 1 },
  brandLine: {
    minHeight: 23,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.xxxl,
  },
  brand: { flexShrink: 1 },
  priceLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  costLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  toggle: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  like: { position: 'absolute', top: 1, right: 1 },
});
