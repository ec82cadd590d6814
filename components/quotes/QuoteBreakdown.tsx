import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { Notice } from '@/components/ui/Notice';
import { SectionCard } from '@/components/ui/SectionCard';
import { Typography } from '@/components/ui/Typography';
import { formatKrw } from '@/domain/money';
import { calculateQuote, getMissingTotalReason, type Pricing, type Requirement } from '@/domain/pricing';
import { useQuoteText } from '@/hooks/useQuoteText';

interface QuoteBreakdownProps {
  pricing: Pricing;
  /** The project's current requirement for the category. */
  requirement: Requirement | null;
  /** The requirement when the proposal was sent. Omit it for a proposal that is still being written. */
  quotedRequirement?: Requirement | null;
  title?: string;
  /** Shown under the figures, such as the quote's marks. */
  children?: ReactNode;
}

/** How a quote adds up for a project: goods, delivery, VAT and total, or why it has no total. */
export function QuoteBreakdown({
  pricing,
  requirement,
  quotedRequirement = requirement,
  title,
  children,
}: QuoteBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const quoteText = useQuoteText();
  const { pricePerM2, orderQuantity, vatAmount, totalAmount } = calculateQuote(pricing, requirement);
  const quotedFor = quoteText.formatQuotedFor(quotedRequirement, requirement);
  const hasTotal = orderQuantity !== null && vatAmount !== null && totalAmount !== null;

  return (
    <SectionCard
      icon="calculator-outline"
      title={title ?? t('quotes.breakdownTitle')}
      caption={requirement === null ? t('quotes.noQuantity') : quoteText.formatRequirement(requirement)}
    >
      {hasTotal && (
        <KeyValueRow
          label={quoteText.formatOrder(pricing, orderQuantity)}
          value={formatKrw(pricing.unitPrice * orderQuantity)}
        />
      )}
      <KeyValueRow
        label={t('quotes.deliveryFee')}
        value={quoteText.formatDeliveryFee(pricing.deliveryFee)}
        tone={pricing.deliveryFee === null ? 'muted' : 'default'}
      />
      {hasTotal && (
        <>
          <KeyValueRow
            label={t(pricing.isVatIncluded ? 'quotes.vatPortion' : 'quotes.vat')}
            value={formatKrw(vatAmount)}
            tone={pricing.isVatIncluded ? 'muted' : 'default'}
          />
          <Divider />
          <KeyValueRow
            isTotal
            label={t(pricing.deliveryFee === null ? 'quotes.totalWithoutDelivery' : 'quotes.total')}
            value={formatKrw(totalAmount)}
          />
        </>
      )}
      {pricePerM2 !== null && (
        <KeyValueRow
          label={t('quotes.pricePerM2')}
          value={formatKrw(pricePerM2)}
          tone={hasTotal ? 'muted' : 'default'}
        />
      )}
      {!hasTotal && (
        <Typography variant="caption" tone="muted">
          {t(`quotes.noTotal.${getMissingTotalReason(requirement, orderQuantity)}`)}
        </Typography>
      )}
      {quotedFor !== null && (
        <Notice tone="warning" title={quotedFor} message={t('quotes.requirementChanged')} />
      )}
      {children}
    </SectionCard>
  );
}
