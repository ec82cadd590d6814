import { redactAmounts, redactContactDetails } from './redaction';

test.each([
  ['문의 010-2000-0000', '문의 •••'],
  ['02-2000-0000 또는 +82 10 2000 0000', '••• 또는 •••'],
  ['견적은 junho.park@example.com 으로', '견적은 ••• 으로'],
  ['０１０－２０００－００００', '•••'],
])('redactContactDetails turns "%s" into "%s"', (text, expected) => {
  expect(redactContactDetails(text)).toBe(expected);
});

test.each([
  ['무광 +5,000원', '무광 +•••'],
  ['무광 +5,000', '무광 •••'],
  ['유광 (+3만)', '유광 (•••)'],
  ['박스당 3만 5천원 추가', '박스당 ••• 추가'],
  ['가공비 오만원', '가공비 •••'],
  ['₩43,200/box or KRW 50,000', '•••/box or •••'],
  ['￦４３，２００', '•••'],
  ['12000 won extra', '••• extra'],
])('redactAmounts turns "%s" into "%s"', (text, expected) => {
  expect(redactAmounts(text)).toBe(expected);
});

test.each([
  '600x1200 타일 50m²',
  '1,200 × 2,400 mm',
  '90 원목마루',
  'Ø300 원형',
  '20T, 1220 원판',
  '수명 5만 시간',
  '모델 AB-3100-2200',
  '600 + 1,200 mm',
])('the specification "%s" is kept as it is', (text) => {
  expect(redactAmounts(redactContactDetails(text))).toBe(text);
});
