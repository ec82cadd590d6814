import * as fc from 'fast-check';

import { calculateQuote, type Pricing, type Requirement } from './pricing';

function buildPricing(overrides: Partial<Pricing>): Pricing {
  return {
    unitPrice: 43_200,
    unit: 'box',
    coverage: { area: 1.44, unit: 'm2' },
    isVatIncluded: false,
    deliveryFee: 0,
    ...overrides,
  };
}

function buildRequirement(quantity: number, unit: Requirement['unit'] = 'm2', lossPercent = 0): Requirement {
  return { quantity, unit, lossPercent };
}

test.each<[string, Partial<Pricing>, Requirement | null, (number | null)[]]>([
  [
    'boxes with loss and a fee',
    { deliveryFee: 50_000 },
    buildRequirement(50, 'm2', 5),
    [30_000, 37, 1_813_240],
  ],
  [
    'a price per m² with loss',
    { unitPrice: 32_000, unit: 'm2', coverage: null },
    buildRequirement(50, 'm2', 5),
    [32_000, 53, 1_865_600],
  ],
  [
    'a price with VAT included',
    { unitPrice: 33_000, unit: 'm2', coverage: null, isVatIncluded: true },
    buildRequirement(10),
    [30_000, 10, 330_000],
  ],
  ['an exact number of boxes', {}, buildRequirement(4.32), [30_000, 3, 142_560]],
  [
    'boxes and a fee with VAT included',
    { unitPrice: 41_999, isVatIncluded: true, deliveryFee: 33_000 },
    buildRequirement(10),
    [26_515, 7, 326_993],
  ],
  [
    'rolls in pyeong without a stated fee',
    { unitPrice: 45_555, unit: 'roll', coverage: { area: 5, unit: 'pyeong' }, deliveryFee: null },
    buildRequirement(15, 'pyeong'),
    [2756, 3, 150_331],
  ],
  [
    'an area in pyeong priced per m²',
    { unitPrice: 1000, unit: 'm2', coverage: null },
    buildRequirement(121, 'pyeong'),
    [1000, 400, 440_000],
  ],
  [
    'sets for a count',
    { unitPrice: 250_000, unit: 'set', coverage: null },
    buildRequirement(4, 'ea'),
    [null, 4, 1_100_000],
  ],
  ['boxes without coverage', { coverage: null }, buildRequirement(50), [null, null, null]],
  ['boxes for a count', {}, buildRequirement(4, 'ea'), [30_000, null, null]],
  ['no requirement', {}, null, [30_000, null, null]],
])(
  'calculateQuote gives the price per m², order and total of %s',
  (_title, pricing, requirement, expectedFigures) => {
    const { pricePerM2, orderQuantity, totalAmount } = calculateQuote(buildPricing(pricing), requirement);

    expect([pricePerM2, orderQuantity, totalAmount]).toEqual(expectedFigures);
  },
);

test('extra VAT is rounded down', () => {
  const quote = calculateQuote(buildPricing({ unitPrice: 19, unit: 'm2' }), buildRequirement(1));

  expect(quote).toMatchObject({ netAmount: 19, vatAmount: 1 });
});

test('with VAT included, the net amount is rounded half up', () => {
  const quote = calculateQuote(
    buildPricing({ unitPrice: 16, unit: 'm2', isVatIncluded: true }),
    buildRequirement(1),
  );

  expect(quote).toMatchObject({ netAmount: 15, vatAmount: 1 });
});

test('a total too large to hold exactly is unknown', () => {
  const pricing = buildPricing({ unitPrice: 1_000_000_000, coverage: { area: 0.0001, unit: 'm2' } });

  expect(calculateQuote(pricing, buildRequirement(100_000)).totalAmount).toBeNull();
});

describe('for any quote', () => {
  const pricings = fc
    .record({
      unitPrice: fc.integer({ min: 1, max: 10_000_000 }),
      isVatIncluded: fc.boolean(),
      deliveryFee: fc.option(fc.nat(1_000_000)),
    })
    .map(buildPricing);
  const hundredths = fc.integer({ min: 1, max: 10_000_000 });

  test('the net amount and VAT add up to the total', async () => {
    await fc.assert(
      fc.property(pricings, hundredths, (pricing, quantity) => {
        const { netAmount, vatAmount, totalAmount } = calculateQuote(
          pricing,
          buildRequirement(quantity / 100),
        );
        expect(Number(netAmount) + Number(vatAmount)).toBe(totalAmount);
      }),
      { seed: 1 },
    );
  });

  test('the order is the fewest units that cover the area with its loss', async () => {
    await fc.assert(
      fc.property(hundredths, hundredths, fc.nat(50), (quantity, area, lossPercent) => {
        const pricing = buildPricing({ coverage: { area: area / 100, unit: 'm2' } });
        const { orderQuantity } = calculateQuote(
          pricing,
          buildRequirement(quantity / 100, 'm2', lossPercent),
        );
        const surplus = Number(orderQuantity) * area * 100 - quantity * (100 + lossPercent);
        expect(surplus).toBeGreaterThanOrEqual(0);
        expect(surplus).toBeLessThan(area * 100);
      }),
      { seed: 1 },
    );
  });

  test('a larger area never costs less', async () => {
    await fc.assert(
      fc.property(pricings, hundredths, fc.nat(10_000), (pricing, quantity, extra) => {
        const getTotal = (area: number) =>
          Number(calculateQuote(pricing, buildRequirement(area / 100)).totalAmount);
        expect(getTotal(quantity + extra)).toBeGreaterThanOrEqual(getTotal(quantity));
      }),
      { seed: 1 },
    );
  });
});
