import { buildProposal } from '@/tests/support/proposal-builder';

import { listReusableProposals, searchProposals } from './earlier-proposals';

const brick = buildProposal({ productName: 'Celadon brick', unitPrice: 43_200 });
const marble = buildProposal({ category: 'stone', productName: 'Marble' });

test('listReusableProposals keeps only the latest proposal of each product', () => {
  const latestBrick = { ...brick, unitPrice: 41_000 };

  expect(listReusableProposals([latestBrick, brick], ['tile'])).toEqual([latestBrick]);
});

test("listReusableProposals lists the products of the project's categories first", () => {
  expect(listReusableProposals([marble, brick], ['tile'])).toEqual([brick, marble]);
});

test('searchProposals matches words of the brand and the product in any order', () => {
  expect(searchProposals([brick, marble], ' BRICK doldam')).toEqual([brick]);
});
