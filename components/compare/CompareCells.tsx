import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteMark } from '@/components/quotes/QuoteMark';
import { Typography } from '@/components/ui/Typography';
import { formatKrw } from '@/domain/money';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { useQuoteText } from '@/hooks/useQuoteText';

interface CellProps {
  assessed: AssessedProposal;
}

/** An empty or `null` `text` shows as `fallback`, which is "Not stated" by default. */
export function TextCell({
  text,
  fallback,
  numberOfLines,
}: {
  text: string | null;
  fallback?: string;
  numberOfLines?: number;
}): ReactNode {
  const { t } = useTranslation();
  if (text === null || text === '')
    return <Typography tone="muted">{fallback ?? t('common.notStated')}</Typography>;
  return <Typography numberOfLines={numberOfLines}>{text}</Typography>;
}

/** The cost by which the proposal is ranked, with its mark or its gap to the lowest. */
function RankedCost({ assessed }: CellProps): ReactNode {
  const { t } = useTranslation();
  const { formatGap } = useQuoteText();
  const { comparableCost, isLowest, gapToLowest, proposal } = assessed;

  if (comparableCost === null) return <Typography tone="muted">{t('quotes.notComparable')}</Typography>;
  return (
    <>
      <Typography variant="heading" tone={isLowest ? 'primary' : 'default'} isTabular>
        {formatKrw(comparableCost)}
      </Typography>
      <QuoteMark assessed={assessed} mark="lowest" />
      {gapToLowest !== null && (
        <Typography
          variant="caption"
          tone="muted"
          isTabular
          aria-label={t('proposals.gapToLowest', { gap: formatGap(gapToLowest) })}
        >
          {formatGap(gapToLowest)}
        </Typography>
      )}
      {proposal.deliveryFee === null && (
        <Typography variant="caption" tone="warning">
          {t('quotes.deliveryNotStated')}
        </Typography>
      )}
      <QuoteMark assessed={assessed} mark="expired" />
    </>
  );
}

export function TotalCell({ assessed }: CellProps): ReactNode {
  const { t } = useTranslation();
  if (assessed.requirement === null) return <Typography tone="muted">{t('quotes.noQuantity')}</Typography>;
  return <RankedCost assessed={assessed} />;
}

export function PricePerM2Cell({ assessed }: CellProps): ReactNode {
  const { pricePerM2 } = assessed.quote;
  if (assessed.requirement === null) return <RankedCost assessed={assessed} />;
  return <TextCell text={pricePerM2 === null ? null : formatKrw(pricePerM2)} fallback="–" />;
}

export function UnitPriceCell({ assessed }: CellProps): ReactNode {
  const { formatPerUnit, formatVatBasis, formatQuotedFor } = useQuoteText();
  const { proposal, requirement } = assessed;
  const quotedFor = formatQuotedFor(proposal.quotedRequirement, requirement);
  return (
    <>
      <Typography>
        <Typography variant="bodyStrong" isTabular>
          {formatKrw(proposal.unitPrice)}
        </Typography>
        {` ${formatPerUnit(proposal.unit)}`}
      </Typography>
      <Typography variant="caption" tone="muted">
        {formatVatBasis(proposal.isVatIncluded)}
      </Typography>
      {quotedFor !== null && (
        <Typography variant="caption" tone="warning">
          {quotedFor}
        </Typography>
      )}
      <QuoteMark assessed={assessed} mark="installationIncluded" />
    </>
  );
}
