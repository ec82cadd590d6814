import { buildProposal } from '@/tests/support/proposal-builder';

import type { Proposal } from './proposal';
import {
  assessProposals,
  selectProposals,
  sortProposals,
  type AssessedProject,
  type AssessedProposal,
  type ProposalSort,
} from './quote-comparison';

const TODAY = '2027-03-01';
const TILE_REQUIREMENT = { tile: { quantity: 50, unit: 'm2', lossPercent: 5, location: '' } } as const;
const BOXED = { unitPrice: 43_200, unit: 'box', coverage: { area: 1.44, unit: 'm2' } } as const;

/** The proposals get the ids a, b, c and so on. */
function assessQuotes(proposals: Partial<Proposal>[], project: Partial<AssessedProject> = {}) {
  return assessProposals(
    proposals.map((overrides, index) => buildProposal({ id: 'abcdef'.charAt(index), ...overrides })),
    { quantityRequirements: {}, endDate: null, preferredBrands: [], ...project },
    TODAY,
  );
}

function getIds(proposals: AssessedProposal[]) {
  return proposals.map(({ proposal }) => proposal.id);
}

function getMarkedIds(proposals: AssessedProposal[], mark: keyof AssessedProposal) {
  return getIds(proposals.filter((assessed) => assessed[mark] === true));
}

describe('lowest', () => {
  test('goes by price per m² when the category has no quantity', () => {
    const assessed = assessQuotes([{ ...BOXED, deliveryFee: 500_000 }, { unitPrice: 32_000 }]);

    expect(getMarkedIds(assessed, 'isLowest')).toEqual(['a']);
  });

  test('goes by total when the category has a quantity', () => {
    const assessed = assessQuotes([{ ...BOXED, deliveryFee: 500_000 }, { unitPrice: 32_000 }], {
      quantityRequirements: TILE_REQUIREMENT,
    });

    expect(getMarkedIds(assessed, 'isLowest')).toEqual(['b']);
  });

  test.each<[string, Partial<Proposal>]>([
    ['cannot be compared', { unit: 'box' }],
    ['has expired', { validUntil: '2027-02-28' }],
    ['leaves its fee unstated while another states one', { deliveryFee: null }],
    ['is withdrawn', { status: 'withdrawn' }],
    ['is hidden by a block', { hiddenByBlock: true }],
  ])('skips a cheaper quote that %s', (_description, overrides) => {
    const assessed = assessQuotes([
      { unitPrice: 1000, ...overrides },
      { unitPrice: 2000 },
      { unitPrice: 3000 },
    ]);

    expect(getMarkedIds(assessed, 'isLowest')).toEqual(['b']);
  });

  test('may be a quote on its last valid day', () => {
    const assessed = assessQuotes([{ unitPrice: 1000, validUntil: TODAY }, {}]);

    expect(getMarkedIds(assessed, 'isLowest')).toEqual(['a']);
  });

  test('may leave its fee unstated when no quote states one', () => {
    const assessed = assessQuotes([{ unitPrice: 1000, deliveryFee: null }, { deliveryFee: null }]);

    expect(getMarkedIds(assessed, 'isLowest')).toEqual(['a']);
  });

  test('is shared by equal quotes', () => {
    const assessed = assessQuotes([{ unitPrice: 30_000 }, BOXED, { unitPrice: 31_000 }]);

    expect(getMarkedIds(assessed, 'isLowest')).toEqual(['a', 'b']);
  });

  test('is not given to the only quote of its category', () => {
    const assessed = assessQuotes([{ category: 'tile', unitPrice: 1000 }, { category: 'stone' }]);

    expect(getMarkedIds(assessed, 'isLowest')).toEqual([]);
  });

  test('follows the current requirement, not the one that was quoted for', () => {
    const quotedRequirement = { ...TILE_REQUIREMENT.tile, quantity: 1 };
    const assessed = assessQuotes(
      [
        { unitPrice: 20_000, deliveryFee: 100_000, quotedRequirement },
        { unitPrice: 30_000, quotedRequirement },
      ],
      { quantityRequirements: TILE_REQUIREMENT },
    );

    expect(getMarkedIds(assessed, 'isLowest')).toEqual(['a']);
  });
});

test('the gap is the difference from the lowest total', () => {
  const assessed = assessQuotes([{ ...BOXED, deliveryFee: 50_000 }, { unitPrice: 32_000 }, { unit: 'box' }], {
    quantityRequirements: TILE_REQUIREMENT,
  });

  expect(assessed.map(({ gapToLowest }) => gapToLowest)).toEqual([null, 52_360, null]);
});

test('the earliest is the first delivery among the quotes that are still valid', () => {
  const assessed = assessQuotes([
    { deliveryDate: '2027-03-05', validUntil: '2027-02-28' },
    { deliveryDate: '2027-03-09' },
    { deliveryDate: '2027-03-12' },
  ]);

  expect(getMarkedIds(assessed, 'isEarliest')).toEqual(['b']);
});

test('no quote is the earliest when all deliver on one day', () => {
  expect(getMarkedIds(assessQuotes([{}, {}]), 'isEarliest')).toEqual([]);
});

test('a delivery is late from the day after the project ends', () => {
  const assessed = assessQuotes([{ deliveryDate: '2027-04-30' }, { deliveryDate: '2027-05-01' }], {
    endDate: '2027-04-30',
  });

  expect(getMarkedIds(assessed, 'isAfterProjectEnd')).toEqual(['b']);
});

test('a preferred brand matches whatever its case and spacing', () => {
  const assessed = assessQuotes([{ brand: 'haneul ceramics' }, { brand: 'Doldam' }], {
    preferredBrands: ['HaneulCeramics'],
  });

  expect(getMarkedIds(assessed, 'isPreferredBrand')).toEqual(['a']);
});

test('selecting keeps the requested order, without repeated or unknown ids', () => {
  expect(getIds(selectProposals(assessQuotes([{}, {}, {}]), ['c', 'unknown', 'a', 'c']))).toEqual(['c', 'a']);
});

test.each<[ProposalSort, string[]]>([
  ['newest', ['d', 'c', 'b', 'a']],
  ['unitPrice', ['d', 'c', 'b', 'a']],
  ['deliveryDate', ['b', 'd', 'a', 'c']],
  ['comparableCost', ['a', 'b', 'c', 'd']],
])('sorting by %s gives %j', (sort, expectedIds) => {
  const assessed = assessQuotes([
    { ...BOXED, createdAt: 1, deliveryDate: '2027-03-12' },
    { unitPrice: 32_000, createdAt: 2, deliveryDate: '2027-03-09' },
    { unitPrice: 20_000, unit: 'box', createdAt: 3, deliveryDate: '2027-03-20' },
    { unitPrice: 9000, category: 'stone', createdAt: 4, deliveryDate: '2027-03-12' },
  ]);

  expect(getIds(sortProposals(assessed, sort))).toEqual(expectedIds);
});
