import { formatDate, formatDateRange, formatDateTime, formatMonth } from './format-date';

const NOW_MS = new Date(2027, 0, 10, 15, 0).getTime();

test.each([
  ['2027-03-02', 'en', '2 Mar'],
  ['2027-03-02', 'ko', '3월 2일'],
  ['2028-03-02', 'en', '2 Mar 2028'],
  ['2028-03-02', 'ko', '2028년 3월 2일'],
] as const)('formatDate shows %s in %s as %s', (date, language, expected) => {
  expect(formatDate(date, language, NOW_MS)).toBe(expected);
});

test.each([
  ['en', '2 Mar – 30 Apr'],
  ['ko', '3월 2일 – 4월 30일'],
] as const)('formatDateRange omits the current year in %s', (language, expected) => {
  expect(formatDateRange('2027-03-02', '2027-04-30', language, NOW_MS)).toBe(expected);
});

test('formatDateRange shows both years when the range ends in another year', () => {
  expect(formatDateRange('2027-12-01', '2028-01-15', 'en', NOW_MS)).toBe('1 Dec 2027 – 15 Jan 2028');
});

test.each([
  ['en', 'January 2027'],
  ['ko', '2027년 1월'],
] as const)('formatMonth names the month and year in %s', (language, expected) => {
  expect(formatMonth(NOW_MS, language)).toBe(expected);
});

test('formatDateTime shows only the time for today', () => {
  expect(formatDateTime(new Date(2027, 0, 10, 9, 32).getTime(), 'en', NOW_MS)).toBe('09:32');
});

test('formatDateTime adds the date for an earlier day', () => {
  expect(formatDateTime(new Date(2027, 0, 8, 21, 5).getTime(), 'en', NOW_MS)).toBe('8 Jan 21:05');
});
