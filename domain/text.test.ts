import { normalizeMultilineText, normalizeSingleLineText, normalizeTags } from './text';

test('decomposed Hangul is stored composed', () => {
  expect(normalizeSingleLineText('성수 카페'.normalize('NFD'))).toBe('성수 카페');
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
