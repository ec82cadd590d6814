import { buildAcceptedProposal, buildPricedProject, TODAY } from '@/tests/support/export-builder';
import { buildProposal } from '@/tests/support/proposal-builder';

import type { Project } from './project';
import type { Proposal } from './proposal';
import { assessProposals } from './quote-comparison';
import { summarizeSelections } from './selections';

const tile = buildAcceptedProposal({ id: 'tile' });
const stone = buildAcceptedProposal({
  id: 'stone',
  category: 'stone',
  unit: 'm2',
  unitPrice: 32_000,
  deliveryFee: 0,
});
const unpricedStone = buildAcceptedProposal({ id: 'stone', category: 'stone', coverage: null });

function summarizeProposals(proposals: Proposal[], overrides: Partial<Project> = {}) {
  const project = buildPricedProject(overrides);
  return summarizeSelections(project, assessProposals(proposals, project, TODAY));
}

test('lists the accepted proposals in catalog order', () => {
  const { items } = summarizeProposals([stone, buildProposal({ status: 'liked' }), tile]);

  expect(items.map(({ proposal }) => proposal.id)).toEqual(['tile', 'stone']);
});

test('sums the totals and subtracts them from the top of the budget', () => {
  expect(summarizeProposals([tile, stone])).toMatchObject({
    totalAmount: 3_678_840,
    remainingAmount: 1_321_160,
    isOverBudget: false,
  });
});

test('leaves the whole budget while nothing is accepted', () => {
  expect(summarizeProposals([])).toMatchObject({ totalAmount: 0, remainingAmount: 5_000_000 });
});

test('counts the live proposals of each open category', () => {
  const proposals = [
    buildProposal({ id: 'a', category: 'stone' }),
    buildProposal({ id: 'b', category: 'stone', status: 'withdrawn' }),
  ];

  expect(summarizeProposals(proposals).openCategories).toEqual([
    { category: 'tile', proposalCount: 0 },
    { category: 'stone', proposalCount: 1 },
  ]);
});

test('reopens a category whose accepted proposal is hidden by a block', () => {
  expect(summarizeProposals([{ ...tile, hiddenByBlock: true }, stone])).toMatchObject({
    totalAmount: 1_865_600,
    openCategories: [{ category: 'tile' }],
  });
});

test('gives no amount left while an item has no total', () => {
  expect(summarizeProposals([tile, unpricedStone])).toMatchObject({
    totalAmount: 1_813_240,
    unpricedCount: 1,
    remainingAmount: null,
  });
});

test('gives no total when no item has one', () => {
  expect(summarizeProposals([unpricedStone]).totalAmount).toBeNull();
});

test('gives a negative amount left when over budget', () => {
  expect(summarizeProposals([tile], { budgetMax: 1_800_000 })).toMatchObject({
    remainingAmount: -13_240,
    isOverBudget: true,
  });
});

test('is not over budget at exactly the budget', () => {
  expect(summarizeProposals([tile], { budgetMax: 1_813_240 })).toMatchObject({
    remainingAmount: 0,
    isOverBudget: false,
  });
});

test('is over budget when the priced items alone exceed it', () => {
  expect(summarizeProposals([tile, unpricedStone], { budgetMax: 1_000_000 })).toMatchObject({
    remainingAmount: null,
    isOverBudget: true,
  });
});

test('has no limit when the budget has only a minimum', () => {
  expect(summarizeProposals([tile], { budgetMin: 1_000_000, budgetMax: null })).toMatchObject({
    budgetAmount: null,
    remainingAmount: null,
    isOverBudget: false,
  });
});

test('counts the totals that leave out an unstated delivery fee', () => {
  expect(summarizeProposals([{ ...tile, deliveryFee: null }, stone]).unstatedFeeCount).toBe(1);
});
