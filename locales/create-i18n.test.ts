import { createI18n } from './create-i18n';

test.each([
  ['en', 1, '1 day ago'],
  ['en', 2, '2 days ago'],
  ['ko', 1, '1일 전'],
] as const)('createI18n(%s) selects the plural form for %i', (language, count, expected) => {
  expect(createI18n(language).t('common.time.daysAgo', { count })).toBe(expected);
});

test.each(['<b>A&B</b>', '{{tag}}', '$t(common.back)', '$& $1'])(
  'createI18n inserts the parameter %s as plain text',
  (tag) => {
    expect(createI18n('en').t('common.form.removeTag', { tag })).toBe(`Remove ${tag}`);
  },
);
