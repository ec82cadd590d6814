import { createI18n } from '@/locales/create-i18n';

import { formatRelativeTime } from './format-relative-time';

const NOW_MS = new Date(2027, 0, 10, 15, 0).getTime();

test.each([
  [-2, 'en', 'Just now'],
  [0.5, 'en', 'Just now'],
  [4, 'en', '4 min ago'],
  [4, 'ko', '4분 전'],
  [60, 'en', '1 h ago'],
  [24 * 60, 'en', '1 day ago'],
  [7 * 24 * 60, 'en', '3 Jan'],
] as const)('formatRelativeTime shows %d elapsed minutes in %s as %s', (minutes, language, expected) => {
  const { t } = createI18n(language);

  expect(formatRelativeTime(NOW_MS - minutes * 60_000, language, NOW_MS, t)).toBe(expected);
});
