import type { AreaUnit } from './catalog';
import type { QuantityRequirement } from './project';
import type { ProposalContent } from './proposal';

export type Pricing = Pick<
  ProposalContent,
  'unitPrice' | 'unit' | 'coverage' | 'isVatIncluded' | 'deliveryFee'
>;
export type Requirement = Pick<QuantityRequirement, 'quantity' | 'unit' | 'lossPercent'>;

/** Each value is `null` when it cannot be known. `netAmount` includes the delivery fee. */
export interface Quote {
  pricePerM2: number | null;
  orderQuantity: number | null;
  netAmount: number | null;
  vatAmount: number | null;
  totalAmount: number | null;
}

interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** Inputs have at most 4 decimals, so this scale makes them whole. */
const DECIMAL_SCALE = 10_000;
const M2_PER_AREA_UNIT: Record<AreaUnit, Fraction> = {
  m2: { numerator: 1n, denominator: 1n },
  pyeong: { numerator: 400n, denominator: 121n },
};
const NET_SHARE_OF_TOTAL: Fraction = { numerator: 10n, denominator: 11n };
const UNKNOWN_AMOUNTS = { netAmount: null, vatAmount: null, totalAmount: null };

function toFraction(decimal: number): Fraction {
  return { numerator: BigInt(Math.round(decimal * DECIMAL_SCALE)), denominator: BigInt(DECIMAL_SCALE) };
}

function fromInteger(integer: number | bigint): Fraction {
  return { numerator: BigInt(integer), denominator: 1n };
}

function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return { numerator: left.numerator * right.numerator, denominator: left.denominator * right.denominator };
}

function divideFractions(dividend: Fraction, divisor: Fraction): Fraction {
  return multiplyFractions(dividend, { numerator: divisor.denominator, denominator: divisor.numerator });
}

function roundHalfUp({ numerator, denominator }: Fraction): bigint {
  return (2n * numerator + denominator) / (2n * denominator);
}

function roundUp({ numerator, denominator }: Fraction): bigint {
  return (numerator + denominator - 1n) / denominator;
}

function convertToM2(area: Fraction, unit: AreaUnit): Fraction {
  return multiplyFractions(area, M2_PER_AREA_UNIT[unit]);
}

function getM2PerUnit({ unit, coverage }: Pricing): Fraction | null {
  if (unit === 'm2') return fromInteger(1);
  return coverage === null ? null : convertToM2(toFraction(coverage.area), coverage.unit);
}

function calculatePricePerM2(pricing: Pricing): number | null {
  const m2PerUnit = getM2PerUnit(pricing);
  if (m2PerUnit === null) return null;
  const unitPrice = fromInteger(pricing.unitPrice);
  const netUnitPrice = pricing.isVatIncluded ? multiplyFractions(unitPrice, NET_SHARE_OF_TOTAL) : unitPrice;
  return Number(roundHalfUp(divideFractions(netUnitPrice, m2PerUnit)));
}

function calculateOrderQuantity(pricing: Pricing, requirement: Requirement): bigint | null {
  const lossFactor = divideFractions(toFraction(100 + requirement.lossPercent), fromInteger(100));
  const quantityWithLoss = multiplyFractions(toFraction(requirement.quantity), lossFactor);
  if (requirement.unit === 'ea') {
    return pricing.unit === 'ea' || pricing.unit === 'set' ? roundUp(quantityWithLoss) : null;
  }
  const m2PerUnit = getM2PerUnit(pricing);
  if (m2PerUnit === null) return null;
  return roundUp(divideFractions(convertToM2(quantityWithLoss, requirement.unit), m2PerUnit));
}

function calculateAmounts(
  pricing: Pricing,
  orderQuantity: bigint,
): Pick<Quote, 'netAmount' | 'vatAmount' | 'totalAmount'> {
  const quotedAmount = BigInt(pricing.unitPrice) * orderQuantity + BigInt(pricing.deliveryFee ?? 0);
  const netAmount = pricing.isVatIncluded
    ? roundHalfUp(multiplyFractions(fromInteger(quotedAmount), NET_SHARE_OF_TOTAL))
    : quotedAmount;
  const totalAmount = pricing.isVatIncluded ? quotedAmount : quotedAmount + quotedAmount / 10n;
  // A total beyond 2^53 won cannot be held exactly in a number, so it counts as unknown.
  if (totalAmount > BigInt(Number.MAX_SAFE_INTEGER)) return UNKNOWN_AMOUNTS;
  return {
    netAmount: Number(netAmount),
    vatAmount: Number(totalAmount - netAmount),
    totalAmount: Number(totalAmount),
  };
}

/** Prices `requirement` in exact integer arithmetic. Every screen and export takes its figures from here. */
export function calculateQuote(pricing: Pricing, requirement: Requirement | null): Quote {
  const pricePerM2 = calculatePricePerM2(pricing);
  const orderQuantity = requirement === null ? null : calculateOrderQuantity(pricing, requirement);
  if (orderQuantity === null) return { pricePerM2, orderQuantity, ...UNKNOWN_AMOUNTS };
  return { pricePerM2, orderQuantity: Number(orderQuantity), ...calculateAmounts(pricing, orderQuantity) };
}

/** Why a quote with this `orderQuantity` has no `totalAmount`. */
export function getMissingTotalReason(
  requirement: Requirement | null,
  orderQuantity: number | null,
): 'quantity' | 'tooLarge' | 'countUnit' | 'coverage' {
  if (requirement === null) return 'quantity';
  if (orderQuantity !== null) return 'tooLarge';
  return requirement.unit === 'ea' ? 'countUnit' : 'coverage';
}
