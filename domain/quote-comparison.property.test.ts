import { keyBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { buildProposal } from '@/tests/support/proposal-builder';

import { PROPOSAL_UNITS } from './catalog';
import type { Proposal } from './proposal';
import { assessProposals, PROPOSAL_SORTS, sortProposals, type AssessedProject } from './quote-comparison';

const TODAY = '2027-03-01';
const RUN_OPTIONS = { seed: 20_270_301, numRuns: 300 };

const proposalsArbitrary = fc
  .array(
    fc.record({
      category: fc.constantFrom('tile', 'stone'),
      unitPrice: fc.integer({ min: 1, max: 40 }).map((thousands) => thousands * 1000),
      unit: fc.constantFrom(...PROPOSAL_UNITS),
      coverage: fc.constantFrom<Proposal['coverage']>(
        null,
        { area: 1.44, unit: 'm2' },
        { area: 5, unit: 'pyeong' },
      ),
      isVatIncluded: fc.boolean(),
      deliveryFee: fc.constantFrom(null, 0, 50_000),
      validUntil: fc.constantFrom(null, '2027-02-28', TODAY),
      deliveryDate: fc.constantFrom('2027-03-09', '2027-03-12', '2027-05-01'),
      createdAt: fc.nat(3),
    }),
    { maxLength: 12 },
  )
  .map((list) => list.map((overrides, index) => buildProposal({ ...overrides, id: `proposal-${index}` })));

const projectArbitrary = fc
  .constantFrom<AssessedProject['quantityRequirements']>(
    {},
    { tile: { quantity: 50, unit: 'm2', lossPercent: 5, location: '' } },
    { tile: { quantity: 4, unit: 'ea', lossPercent: 0, location: '' } },
  )
  .map((quantityRequirements): AssessedProject => ({
    quantityRequirements,
    endDate: null,
    preferredBrands: [],
  }));

function assertProperty(check: (proposals: Proposal[], project: AssessedProject) => void) {
  return fc.assert(fc.property(proposalsArbitrary, projectArbitrary, check), RUN_OPTIONS);
}

function assessById(proposals: Proposal[], project: AssessedProject) {
  return keyBy(assessProposals(proposals, project, TODAY), ({ proposal }) => proposal.id);
}

test('the order of the proposals changes no assessment', async () => {
  await assertProperty((proposals, project) => {
    expect(assessById([...proposals].reverse(), project)).toEqual(assessById(proposals, project));
  });
});

test('proposals of another category change no assessment', async () => {
  await assertProperty((proposals, project) => {
    const tiles = proposals.filter(({ category }) => category === 'tile');

    expect(assessById(proposals, project)).toMatchObject(assessById(tiles, project));
  });
});

test('the lowest is never incomparable, expired, or without a fee beside a quote that states one', async () => {
  await assertProperty((proposals, project) => {
    const wronglyLowest = assessProposals(proposals, project, TODAY).filter(
      ({ proposal, isLowest, comparableCost }) => {
        const isFeeStatedByAnother = proposals.some(
          ({ category, deliveryFee }) => category === proposal.category && deliveryFee !== null,
        );
        const isFeeMissing = proposal.deliveryFee === null && isFeeStatedByAnother;
        return isLowest && (comparableCost === null || proposal.validUntil === '2027-02-28' || isFeeMissing);
      },
    );

    expect(wronglyLowest).toEqual([]);
  });
});

test('a valid quote with a stated fee never costs less than the lowest', async () => {
  await assertProperty((proposals, project) => {
    const cheaperQuotes = assessProposals(proposals, project, TODAY).filter(
      ({ proposal, isExpired, gapToLowest }) =>
        !isExpired && proposal.deliveryFee !== null && gapToLowest !== null && gapToLowest <= 0,
    );

    expect(cheaperQuotes).toEqual([]);
  });
});

test('a cost minus its gap is the cost of the lowest in its category', async () => {
  await assertProperty((proposals, project) => {
    const assessed = assessProposals(proposals, project, TODAY);

    for (const { proposal, comparableCost, gapToLowest } of assessed) {
      if (comparableCost === null || gapToLowest === null) continue;
      const lowest = assessed.find(
        (other) => other.isLowest && other.proposal.category === proposal.category,
      );
      expect(comparableCost - gapToLowest).toBe(lowest?.comparableCost);
    }
  });
});

test.each(PROPOSAL_SORTS)('sorting by %s gives one order, whatever the order of the input', async (sort) => {
  await assertProperty((proposals, project) => {
    const assessed = assessProposals(proposals, project, TODAY);

    expect(sortProposals([...assessed].reverse(), sort)).toEqual(sortProposals(assessed, sort));
  });
});

test('within a category, comparable costs rise and unknown costs come last', async () => {
  await assertProperty((proposals, project) => {
    const tileCosts = sortProposals(assessProposals(proposals, project, TODAY), 'comparableCost')
      .filter(({ proposal }) => proposal.category === 'tile')
      .map(({ comparableCost }) => comparableCost ?? Number.MAX_VALUE);

    expect(tileCosts).toEqual([...tileCosts].sort((left, right) => left - right));
  });
});
