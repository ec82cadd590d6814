import { emailSchema, requiredNameSchema } from './field-schemas';
import { normalizeMultilineText, normalizeSingleLineText, normalizeTags } from './text';

test('decomposed Hangul is stored composed', () => {
  expect(normalizeSingleLineText('성수 카페'.normalize('NFD'))).toBe('성수 카페');
});

test('decomposed Hangul at the length limit is accepted', () => {
  expect(requiredNameSchema.parse('결'.repeat(80).normalize('NFD'))).toHaveLength(80);
});

test('a name over the limit gets a message that names the limit', () => {
  expect(requiredNameSchema.safeParse('결'.repeat(81)).error?.issues[0]?.message).toBe('tooLong:80');
});

test.each(['   ', '\u3000', '\u200B'])('the blank name %j is required', (text) => {
  expect(requiredNameSchema.safeParse(text).error?.issues[0]?.message).toBe('required');
});

test('a line break in a single-line text becomes a space', () => {
  expect(normalizeSingleLineText('Celadon\r\nbrick')).toBe('Celadon brick');
});

test('a multiline text keeps its line breaks', () => {
  expect(normalizeMultilineText(' Hall\r\nKitchen\u0000 ')).toBe('Hall\nKitchen');
});

test('tags that differ only in case, spacing or composition are one tag', () => {
  expect(normalizeTags(['Doldam', ' doldam', '돌담', '돌담'.normalize('NFD'), ''])).toEqual([
    'Doldam',
    '돌담',
  ]);
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Name@Example.com ')).toBe('name@example.com');
});

test.each(['name', 'name@company', 'a@b.kr, c@d.kr', 'name@example.com\nBcc: other@example.com'])(
  '%j is not an e-mail address',
  (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0]?.message).toBe('invalidEmail');
  },
);
