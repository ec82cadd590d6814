import { formatPhoneNumber, normalizePhoneNumber } from './phone';

test.each([
  ['010-2000-0000', '+821020000000'],
  ['01020000000', '+821020000000'],
  ['+82 10 2000 0000', '+821020000000'],
  ['+82 010-2000-0000', '+821020000000'],
  ['010.2000.0000', '+821020000000'],
  ['０１０－２０００－００００', '+821020000000'],
  ['02-2000-0000', '+82220000000'],
  ['010-20', null],
  ['call me', null],
])('normalizePhoneNumber reads %j as %j', (text, expectedNumber) => {
  expect(normalizePhoneNumber(text)).toBe(expectedNumber);
});

test('formatPhoneNumber writes a Korean number as it is dialled in Korea', () => {
  expect(formatPhoneNumber('+821020000000')).toBe('010-2000-0000');
});
