import * as fc from 'fast-check';

import { formatKrw, formatNumber, parseKrwAmount, parseKrwText } from './money';

test.each([
  ['1200000', 1_200_000],
  ['1,200,000', 1_200_000],
  ['₩1,200,000', 1_200_000],
  ['￦ 1,200,000', 1_200_000],
  ['\\1,200,000', 1_200_000],
  [' 1,200,000 원', 1_200_000],
  ['１２０００００', 1_200_000],
  ['1 200 000', 1_200_000],
  ['1,200,000 KRW', 1_200_000],
  ['120만', 1_200_000],
  ['120만원', 1_200_000],
  ['120만 원', 1_200_000],
  ['백이십만원', 1_200_000],
  ['120만'.normalize('NFD'), 1_200_000],
  ['1.2억', 120_000_000],
  ['1억 2천만', 120_000_000],
  ['1억 2,000만원', 120_000_000],
  ['1.15억', 115_000_000],
  ['3만5천', 35_000],
  ['3만 5,000원', 35_000],
  ['3.5만', 35_000],
  ['4만 3천 2백', 43_200],
  ['1만 500', 10_500],
  ['천만', 10_000_000],
  ['만원', 10_000],
  ['0', 0],
])('parseKrwAmount reads %j as %d', (text, expectedAmount) => {
  expect(parseKrwAmount(text)).toBe(expectedAmount);
});

test.each([
  '12.5',
  '1.000',
  '1,20',
  '1 2',
  '-500',
  'abc',
  '',
  '원',
  '1만2억',
  '1e6',
  '3천만~4천만',
  '9'.repeat(20),
])('parseKrwText refuses %j as invalid', (text) => {
  expect(parseKrwText(text)).toEqual({ error: 'invalidAmount' });
});

test.each(['1억 2천', '1억 2000', '1억5', '3만5', '3천5', '3천5만'])(
  'parseKrwText refuses %j as ambiguous',
  (text) => {
    expect(parseKrwText(text)).toEqual({ error: 'ambiguousAmount' });
  },
);

test('parseKrwAmount reads back every amount that formatKrw writes', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000_000 }), (amount) => {
      expect(parseKrwAmount(formatKrw(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});

test.each([
  [0, '₩0'],
  [1_813_240, '₩1,813,240'],
  [-52_360, '−₩52,360'],
])('formatKrw writes %d as %s', (amount, expectedText) => {
  expect(formatKrw(amount)).toBe(expectedText);
});

test('formatNumber adds no separator to the decimals', () => {
  expect(formatNumber(1234.5678)).toBe('1,234.5678');
});
