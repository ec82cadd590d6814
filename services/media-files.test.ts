import { toPdfFileName } from './media-files';

test.each([
  ['Floor plan', 'Floor plan.pdf'],
  ['1F/2F: plan.PDF', '1F_2F_ plan.pdf'],
  ['../plan.pdf', '_._plan.pdf'],
  ['가'.repeat(200), `${'가'.repeat(60)}.pdf`],
])('toPdfFileName turns %j into one path segment', (fileName, expectedName) => {
  expect(toPdfFileName(fileName)).toBe(expectedName);
});
