import { marketplaceSettingsSchema } from './marketplace-settings';

test.each([0, -10, 2.5, NaN, '', 'ten', '-5', null, undefined, true])(
  'the mistyped proposal cost %j is the default',
  (proposalCost) => {
    expect(marketplaceSettingsSchema.parse({ proposalCost }).proposalCost).toBe(10);
  },
);

test('a proposal cost that was typed as text is read as a number', () => {
  expect(marketplaceSettingsSchema.parse({ proposalCost: ' 15 ' }).proposalCost).toBe(15);
});

test('a mistyped package is left out, and the others remain', () => {
  const rechargePackages = [
    { id: 'small', points: 100, priceKrw: '55,000' },
    { id: 'large', points: -1, priceKrw: 1 },
  ];

  expect(marketplaceSettingsSchema.parse({ rechargePackages }).rechargePackages).toEqual([
    { id: 'small', points: 100, priceKrw: 55_000 },
  ]);
});
