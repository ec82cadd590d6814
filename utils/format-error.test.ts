import { LANGUAGES } from '@/domain/catalog';
import { ERROR_CODES, getErrorCode } from '@/domain/errors';
import { createI18n } from '@/locales/create-i18n';

import { formatErrorCode, formatValidationMessage } from './format-error';

const { t } = createI18n('en');

test('formatErrorCode names the limit of a refusal', () => {
  expect(formatErrorCode('limit', t)).toBe('You can send at most 3 proposals per project.');
});

test('the text for an unexpected error hides its message', () => {
  const code = getErrorCode(new TypeError('wallet is undefined'));

  expect(formatErrorCode(code, t)).toBe('Something went wrong. Try again.');
});

test.each(LANGUAGES)('formatErrorCode fills every placeholder in %s', (language) => {
  const i18n = createI18n(language);

  const texts = ERROR_CODES.map((code) => formatErrorCode(code, i18n.t));

  expect(texts.filter((text) => text.includes('{{'))).toEqual([]);
});

test('formatValidationMessage adds thousands separators to the limit', () => {
  expect(formatValidationMessage('tooLong:2000', t)).toBe('Use at most 2,000 characters');
});
