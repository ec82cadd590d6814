import type { TFunction } from 'i18next';

import type { CalendarDate } from '@/domain/calendar-date';
import type { ExportCell, ExportColumnKey } from '@/domain/export-table';
import { formatKrw } from '@/domain/money';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { redactAmounts, redactContactDetails } from '@/domain/redaction';

import { createQuoteText } from './quote-text';

type Cell = ExportCell | undefined;

export interface CellOptions {
  includesPrices: boolean;
  isComparison: boolean;
}

export function createTextCell(text: string): Cell {
  return text === '' ? undefined : { type: 'text', text };
}

export function createKrwCell(value: number | null, format: (amount: number) => string = formatKrw): Cell {
  return value === null ? undefined : { type: 'krw', value, text: format(value) };
}

export function createTotalCell(t: TFunction, totalAmount: number | null): Cell {
  return createKrwCell(totalAmount) ?? createTextCell(t('selections.notPriced'));
}

function createDateCell(date: CalendarDate | null): Cell {
  return date === null ? undefined : { type: 'date', date };
}

function formatRemarks(t: TFunction, assessed: AssessedProposal, options: CellOptions): string {
  const { proposal, quote, requirement } = assessed;
  const { includesPrices, isComparison } = options;
  const comparisonRemarks = [
    proposal.status === 'accepted' && t('catalog.proposalBadge.accepted'),
    includesPrices && assessed.isLowest && t('quotes.marks.lowest'),
    assessed.isEarliest && t('quotes.marks.earliest'),
    assessed.isPreferredBrand && t('quotes.marks.preferredBrand'),
  ];
  const priceRemarks = [
    assessed.isExpired && t('quotes.marks.expired'),
    assessed.isInstallationIncluded && t('quotes.marks.installationIncluded'),
    quote.totalAmount !== null && proposal.deliveryFee === null && t('quotes.deliveryNotStated'),
    createQuoteText(t).formatQuotedFor(proposal.quotedRequirement, requirement),
  ];
  return [
    ...(isComparison ? comparisonRemarks : []),
    assessed.isAfterProjectEnd && t('quotes.marks.afterProjectEnd'),
    ...(includesPrices ? priceRemarks : []),
  ]
    .filter(Boolean)
    .join('\n');
}

/** The cell of every column for one proposal. The rep's name, contact details and message have no column. */
export function buildExportCells(
  t: TFunction,
  assessed: AssessedProposal,
  options: CellOptions,
): Record<ExportColumnKey, Cell> {
  const { proposal, requirement, quote, gapToLowest } = assessed;
  const { coverage, unit } = proposal;
  const quoteText = createQuoteText(t);
  const vatBasis = quoteText.formatVatBasis(proposal.isVatIncluded);

  function createRedactedCell(repText: string): Cell {
    const text = redactContactDetails(repText);
    return createTextCell(options.includesPrices ? text : redactAmounts(text));
  }

  const requirementCells: Record<'location' | 'quantity' | 'quantityUnit' | 'loss', Cell> =
    requirement === null
      ? { location: undefined, quantity: undefined, quantityUnit: undefined, loss: undefined }
      : {
          location: createTextCell(requirement.location),
          quantity: {
            type: 'number',
            value: requirement.quantity,
            text: quoteText.formatRequirement(requirement),
          },
          quantityUnit: createTextCell(t(`catalog.unit.${requirement.unit}`)),
          loss: { type: 'percent', value: requirement.lossPercent, text: `${requirement.lossPercent}%` },
        };

  return {
    ...requirementCells,
    category: createTextCell(t(`catalog.category.${proposal.category}`)),
    brand: createRedactedCell(proposal.brand),
    productName: createRedactedCell(proposal.productName),
    spec: createRedactedCell(proposal.spec),
    options: createRedactedCell(proposal.options.join(', ')),
    chosenOption: createRedactedCell(proposal.acceptedOption ?? ''),
    orderQuantity:
      quote.orderQuantity === null
        ? undefined
        : {
            type: 'number',
            value: quote.orderQuantity,
            text: quoteText.formatOrder(proposal, quote.orderQuantity),
          },
    unit: createTextCell(t(`catalog.unit.${unit}`)),
    coverage:
      coverage === null || unit === 'm2'
        ? undefined
        : createTextCell(quoteText.formatUnitCount(coverage.area, coverage.unit)),
    unitPrice: createKrwCell(proposal.unitPrice, () => `${quoteText.formatUnitPrice(proposal)}, ${vatBasis}`),
    vatBasis: createTextCell(vatBasis),
    pricePerM2: createKrwCell(quote.pricePerM2),
    deliveryFee:
      createKrwCell(proposal.deliveryFee, quoteText.formatDeliveryFee) ??
      createTextCell(t('common.notStated')),
    netAmount: createKrwCell(quote.netAmount),
    vatAmount: createKrwCell(quote.vatAmount),
    totalAmount: createTotalCell(t, quote.totalAmount),
    totalGap: createKrwCell(requirement === null ? null : gapToLowest, quoteText.formatGap),
    pricePerM2Gap: createKrwCell(requirement === null ? gapToLowest : null, quoteText.formatGap),
    deliveryDate: createDateCell(proposal.deliveryDate),
    deliveryTerms: createRedactedCell(proposal.deliveryTerms),
    validUntil: createDateCell(proposal.validUntil),
    remarks: createTextCell(formatRemarks(t, assessed, options)),
  };
}
