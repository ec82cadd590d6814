import { LANGUAGES } from '@/domain/catalog';
import { CodedError, ERROR_CODES } from '@/domain/errors';
import { createI18n } from '@/locales/create-i18n';

import { formatError, formatValidationMessage } from './format-error';

const { t } = createI18n('en');

test('formatError names the limit of a refusal', () => {
  expect(formatError(new CodedError('limit', 'quota reached'), t)).toBe(
    'You can send at most 3 proposals per project.',
  );
});

test('formatError hides the message of an unexpected error', () => {
  expect(formatError(new TypeError('wallet is undefined'), t)).toBe('Something went wrong. Try again.');
});

test.each(LANGUAGES)('formatError fills every placeholder in %s', (language) => {
  const i18n = createI18n(language);

  const texts = ERROR_CODES.map((code) => formatError(new CodedError(code, code), i18n.t));

  expect(texts.filter((text) => text.includes('{{'))).toEqual([]);
});

test('formatValidationMessage adds thousands separators to the limit', () => {
  expect(formatValidationMessage('tooLong:2000', t)).toBe('Use at most 2,000 characters');
});
