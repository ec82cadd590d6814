import { uniqBy } from 'es-toolkit';

/** Control characters other than tab and line breaks, zero-width spaces and the byte order mark. */
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n\r]|[\u200B\u2060\uFEFF]/gu;

/** Composes Hangul (NFC), drops invisible characters, unifies line breaks and trims. */
export function normalizeMultilineText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** As `normalizeMultilineText`, with each run of white space reduced to one space. */
export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** The form in which two names are compared: case, character width and spacing do not count. */
export function getComparisonKey(text: string): string {
  return normalizeSingleLineText(text).normalize('NFKC').toLowerCase().replaceAll(' ', '');
}

/** Drops empty and repeated tags, keeping the first spelling of each. */
export function normalizeTags(tags: readonly string[]): string[] {
  return uniqBy(tags.map(normalizeSingleLineText).filter(Boolean), getComparisonKey);
}
