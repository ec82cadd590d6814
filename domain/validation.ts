/** Each code is a key of the `validation` locale section. A text may use `{{limit}}`. */
export const VALIDATION_CODES = [
  'required',
  'invalid',
  'tooLong',
  'tooMany',
  'tooSmall',
  'tooLarge',
  'tooManyDecimals',
  'invalidNumber',
  'unitMismatch',
  'invalidAmount',
  'ambiguousAmount',
  'invalidDate',
  'pastDate',
  'invalidEmail',
  'invalidPhone',
  'passwordTooShort',
  'containsContactDetails',
  'districtOnly',
  'budgetOrder',
  'dateOrder',
  'regionRequired',
  'categoryRequired',
  'mediaRequired',
  'uploadsIncomplete',
  'wholeNumberRequired',
  'termsRequired',
] as const;
export type ValidationCode = (typeof VALIDATION_CODES)[number];

export interface ValidationMessage {
  code: ValidationCode;
  limit: number | null;
}

/** Packs a code and its limit into one string, because form libraries keep only an issue's `message`. */
export function encodeValidationMessage(code: ValidationCode, limit?: number): string {
  return limit === undefined ? code : `${code}:${String(limit)}`;
}

/** Reverses `encodeValidationMessage`. One of zod's built-in messages decodes to `invalid`. */
export function decodeValidationMessage(message: string): ValidationMessage {
  const [codeText, limitText] = message.split(':');
  const code = VALIDATION_CODES.find((candidate) => candidate === codeText);
  if (code === undefined) return { code: 'invalid', limit: null };
  return { code, limit: limitText === undefined ? null : Number(limitText) };
}
