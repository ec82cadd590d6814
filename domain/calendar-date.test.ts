import { execFileSync } from 'node:child_process';

import { getSeoulDate } from './calendar-date';

/** Jest cannot change the time zone of its own process. */
function evaluateInTimeZone(timeZone: string, expression: string) {
  const script = `const { toCalendarDate, toLocalDate } = require('./domain/calendar-date.ts'); console.log(${expression})`;
  return execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  }).trim();
}

test('a date picked at 00:30 in Seoul is stored as that day', () => {
  expect(evaluateInTimeZone('Asia/Seoul', "toCalendarDate(new Date('2027-03-02T00:30:00+09:00'))")).toBe(
    '2027-03-02',
  );
});

test('a stored date is the same day in Los Angeles', () => {
  expect(evaluateInTimeZone('America/Los_Angeles', "toLocalDate('2027-03-02').getDate()")).toBe('2');
});

test('the day in Seoul changes at 15:00 UTC', () => {
  const midnight = Date.parse('2027-03-01T15:00:00Z');

  expect([getSeoulDate(midnight - 1), getSeoulDate(midnight)]).toEqual(['2027-03-01', '2027-03-02']);
});
