import { parseDecimal } from './typed-number-schemas';

test.each([
  ['50', 50],
  [' 1,200.5 ', 1200.5],
  ['５０', 50],
  ['.5', 0.5],
  ['50㎡', 50],
  ['50 m²', 50],
  ['50헤베', 50],
])('an area field in m² reads %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text, 'm2')).toBe(expectedValue);
});

test.each(['', '.', '1,44', '0,500', '-5', '15평', '1.2.3'])('an area field in m² refuses %j', (text) => {
  expect(parseDecimal(text, 'm2')).toBeNull();
});
