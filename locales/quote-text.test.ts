import type { Requirement } from '@/domain/pricing';

import { createI18n } from './create-i18n';
import { createQuoteText } from './quote-text';

const english = createQuoteText(createI18n('en').t);
const korean = createQuoteText(createI18n('ko').t);
const REQUIREMENT: Requirement = { quantity: 50, unit: 'm2', lossPercent: 5 };
const BOX = { unit: 'box', coverage: { area: 1.44, unit: 'm2' } } as const;

test.each([
  [1, '1 box of 1.44 m²'],
  [1037, '1,037 boxes of 1.44 m²'],
])('an order of %d reads "%s"', (orderQuantity, expectedText) => {
  expect(english.formatOrder(BOX, orderQuantity)).toBe(expectedText);
});

test('a requirement in pyeong reads in Korean with its loss', () => {
  expect(korean.formatRequirement({ quantity: 15.5, unit: 'pyeong', lossPercent: 10 })).toBe(
    '15.5평 + 로스 10%',
  );
});

test.each<[string, Requirement | null, Requirement | null, string | null]>([
  ['is unchanged', REQUIREMENT, { ...REQUIREMENT }, null],
  ['was never given', null, null, null],
  ['has another quantity', REQUIREMENT, { ...REQUIREMENT, quantity: 60 }, 'Quoted for 50 m²'],
  ['has another unit', REQUIREMENT, { ...REQUIREMENT, unit: 'pyeong' }, 'Quoted for 50 m²'],
  ['has another loss rate', REQUIREMENT, { ...REQUIREMENT, lossPercent: 10 }, 'Quoted for 50 m² + 5% loss'],
  ['was removed', REQUIREMENT, null, 'Quoted for 50 m²'],
  ['was added', null, REQUIREMENT, 'Quoted without a quantity'],
])('the "quoted for" text when the requirement %s', (_description, quoted, current, expectedText) => {
  expect(english.formatQuotedFor(quoted, current)).toBe(expectedText);
});
