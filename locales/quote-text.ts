import type { TFunction } from 'i18next';

import type { AreaUnit, ProposalUnit } from '@/domain/catalog';
import { formatKrw, formatNumber } from '@/domain/money';
import type { Pricing, Requirement } from '@/domain/pricing';

export interface QuoteText {
  /** "37 boxes" */
  formatUnitCount: (count: number, unit: ProposalUnit | AreaUnit) => string;
  /** "/ box" */
  formatPerUnit: (unit: ProposalUnit) => string;
  /** "₩43,200 / box" */
  formatUnitPrice: (pricing: Pick<Pricing, 'unitPrice' | 'unit'>) => string;
  /** "₩30,000/m²" */
  formatPricePerM2: (pricePerM2: number) => string;
  /** "VAT extra" */
  formatVatBasis: (isVatIncluded: boolean) => string;
  /** "50 m²" */
  formatQuantity: (requirement: Pick<Requirement, 'quantity' | 'unit'>) => string;
  /** "50 m² + 5% loss" */
  formatRequirement: (requirement: Requirement) => string;
  /** "37 boxes of 1.44 m²" */
  formatOrder: (pricing: Pick<Pricing, 'unit' | 'coverage'>, orderQuantity: number) => string;
  /** "₩50,000", "Free" or "Not stated" */
  formatDeliveryFee: (deliveryFee: number | null) => string;
  /** "+₩52,360" */
  formatGap: (gap: number) => string;
  /** "Quoted for 50 m²", or `null` while `currentRequirement` asks for the same amount. */
  formatQuotedFor: (
    quotedRequirement: Requirement | null,
    currentRequirement: Requirement | null,
  ) => string | null;
}

/** The texts of prices and quantities, for screens and exports alike. */
export function createQuoteText(t: TFunction): QuoteText {
  function formatUnitCount(count: number, unit: ProposalUnit | AreaUnit): string {
    return t(`quotes.unitCount.${unit}`, { count, amount: formatNumber(count) });
  }

  function formatPerUnit(unit: ProposalUnit): string {
    return `/ ${t(`catalog.unit.${unit}`)}`;
  }

  function formatQuantity({ quantity, unit }: Pick<Requirement, 'quantity' | 'unit'>): string {
    return formatUnitCount(quantity, unit);
  }

  function formatRequirement(requirement: Requirement): string {
    const quantity = formatQuantity(requirement);
    const { lossPercent } = requirement;
    return lossPercent === 0 ? quantity : t('quotes.withLoss', { quantity, lossPercent });
  }

  function formatOrder(
    { unit, coverage }: Pick<Pricing, 'unit' | 'coverage'>,
    orderQuantity: number,
  ): string {
    const order = formatUnitCount(orderQuantity, unit);
    if (coverage === null || unit === 'm2') return order;
    return t('quotes.orderWithCoverage', { order, coverage: formatUnitCount(coverage.area, coverage.unit) });
  }

  function formatDeliveryFee(deliveryFee: number | null): string {
    if (deliveryFee === null) return t('common.notStated');
    return deliveryFee === 0 ? t('quotes.freeDelivery') : formatKrw(deliveryFee);
  }

  function formatQuotedFor(quoted: Requirement | null, current: Requirement | null): string | null {
    if (quoted === null) return current === null ? null : t('quotes.quotedWithoutQuantity');
    if (quoted.quantity !== current?.quantity || quoted.unit !== current.unit)
      return t('quotes.quotedFor', { quantity: formatQuantity(quoted) });
    if (quoted.lossPercent === current.lossPercent) return null;
    const quantity = t('quotes.withLoss', {
      quantity: formatQuantity(quoted),
      lossPercent: quoted.lossPercent,
    });
    return t('quotes.quotedFor', { quantity });
  }

  return {
    formatUnitCount,
    formatPerUnit,
    formatUnitPrice: ({ unitPrice, unit }) => `${formatKrw(unitPrice)} ${formatPerUnit(unit)}`,
    formatPricePerM2: (pricePerM2) => `${formatKrw(pricePerM2)}/${t('catalog.unit.m2')}`,
    formatVatBasis: (isVatIncluded) => t(isVatIncluded ? 'quotes.vatIncluded' : 'quotes.vatExtra'),
    formatQuantity,
    formatRequirement,
    formatOrder,
    formatDeliveryFee,
    formatGap: (gap) => (gap < 0 ? formatKrw(gap) : `+${formatKrw(gap)}`),
    formatQuotedFor,
  };
}
