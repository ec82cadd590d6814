import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QuoteMark } from '@/components/quotes/QuoteMark';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { useFormatters } from '@/hooks/useFormatters';
import { useQuoteText } from '@/hooks/useQuoteText';

import { PricePerM2Cell, TextCell, TotalCell, UnitPriceCell } from './CompareCells';

/** A longer text is cut to `COLLAPSED_LINE_COUNT` lines until its row is expanded, which keeps the row's label in view. */
const LONG_TEXT_LENGTH = 90;
const COLLAPSED_LINE_COUNT = 5;

export interface CompareRowDefinition {
  label: string;
  isExpandable?: boolean;
  renderCell: (assessed: AssessedProposal, isExpanded: boolean) => ReactNode;
}

function isLongText(text: string): boolean {
  return text.length > LONG_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}

/** The rows of the table for `columns`. A row of figures that no column has is left out. */
export function useCompareRows(columns: readonly AssessedProposal[]): CompareRowDefinition[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatOrder, formatDeliveryFee, formatRequirement } = useQuoteText();
  const hasRequirement = columns.some(({ requirement }) => requirement !== null);
  const hasPricePerM2 = columns.some(({ quote }) => quote.pricePerM2 !== null);
  const hasSeveralCategories = new Set(columns.map(({ proposal }) => proposal.category)).size > 1;

  function defineTextRow(
    label: string,
    getText: (assessed: AssessedProposal) => string | null,
    fallback?: string,
  ): CompareRowDefinition {
    const isExpandable = columns.some((assessed) => isLongText(getText(assessed) ?? ''));
    return {
      label,
      isExpandable,
      renderCell: (assessed, isExpanded) => (
        <TextCell
          text={getText(assessed)}
          fallback={fallback}
          numberOfLines={isExpandable && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        />
      ),
    };
  }

  const rows: (CompareRowDefinition | false)[] = [
    hasSeveralCategories &&
      defineTextRow(t('compare.rows.category'), ({ proposal, requirement }) =>
        [t(`catalog.category.${proposal.category}`), requirement && formatRequirement(requirement)]
          .filter(Boolean)
          .join('\n'),
      ),
    hasRequirement && {
      label: t('compare.rows.total'),
      renderCell: (assessed) => <TotalCell assessed={assessed} />,
    },
    { label: t('compare.rows.unitPrice'), renderCell: (assessed) => <UnitPriceCell assessed={assessed} /> },
    hasPricePerM2 && {
      label: t('quotes.pricePerM2'),
      renderCell: (assessed) => <PricePerM2Cell assessed={assessed} />,
    },
    hasRequirement &&
      defineTextRow(
        t('compare.rows.order'),
        ({ proposal, quote }) =>
          quote.orderQuantity === null ? null : formatOrder(proposal, quote.orderQuantity),
        '–',
      ),
    {
      label: t('quotes.facts.deliveryDate'),
      renderCell: (assessed) => (
        <>
          <TextCell text={formatDate(assessed.proposal.deliveryDate)} />
          <QuoteMark assessed={assessed} mark="earliest" />
          <QuoteMark assessed={assessed} mark="afterProjectEnd" />
        </>
      ),
    },
    defineTextRow(t('quotes.facts.deliveryTerms'), ({ proposal }) => proposal.deliveryTerms),
    defineTextRow(t('quotes.deliveryFee'), ({ proposal: { deliveryFee } }) =>
      deliveryFee === null ? null : formatDeliveryFee(deliveryFee),
    ),
    defineTextRow(t('quotes.facts.spec'), ({ proposal }) => proposal.spec),
    defineTextRow(t('quotes.facts.options'), ({ proposal }) => proposal.options.join(', ')),
    {
      label: t('quotes.facts.validUntil'),
      renderCell: (assessed) => (
        <>
          <TextCell text={assessed.proposal.validUntil && formatDate(assessed.proposal.validUntil)} />
          <QuoteMark assessed={assessed} mark="expired" />
        </>
      ),
    },
    defineTextRow(
      t('compare.rows.rep'),
      ({ proposal }) => [proposal.repName, proposal.repCompany].filter(Boolean).join('\n'),
      t('proposals.rep.deletedTitle'),
    ),
  ];
  return rows.filter((row) => row !== false);
}
