import * as z from 'zod';

import { parseKrwText } from './money';
import { encodeValidationMessage } from './validation';

const DECIMAL_NUMBER = /^(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d*)?$/;
/** A unit that people type after the number although the field shows it. NFKC turns ㎡ and m² into m2. */
const UNIT_SUFFIXES = {
  m2: /(?:m2|제곱미터|헤베|회배)$/i,
  pyeong: /(?:평|py)$/i,
  ea: /(?:ea|개)$/i,
  percent: /%$/,
};

export type NumberUnit = keyof typeof UNIT_SUFFIXES;

/** Parses a decimal number as typed in a field of `unit`. Text that names a different unit gives `null`. */
export function parseDecimal(text: string, unit: NumberUnit): number | null {
  const numberText = text.normalize('NFKC').trim().replace(UNIT_SUFFIXES[unit], '').trim();
  if (!/\d/.test(numberText) || !DECIMAL_NUMBER.test(numberText)) return null;
  return Number(numberText.replaceAll(',', ''));
}

/** Whether `text` is a decimal number, alone or followed by any known unit. */
export function isDecimalInAnyUnit(text: string): boolean {
  return (Object.keys(UNIT_SUFFIXES) as NumberUnit[]).some((unit) => parseDecimal(text, unit) !== null);
}

/** Turns the text of a money field into won, or into `null` when it is blank. Pipe it into the field's schema. */
export const krwTextSchema = z.string().transform((text, context): number | null => {
  if (text.trim() === '') return null;
  const result = parseKrwText(text);
  if ('amount' in result) return result.amount;
  context.addIssue({ code: 'custom', message: encodeValidationMessage(result.error) });
  return null;
});
