import { uniq } from 'es-toolkit';
import * as z from 'zod';

import { CATEGORIES, REGIONS } from './catalog';
import { LIMITS } from './limits';
import { normalizePhoneNumber } from './phone';
import { ID_PATTERN } from './storage-paths';
import { normalizeMultilineText, normalizeSingleLineText, normalizeTags } from './text';
import { encodeValidationMessage } from './validation';

export const idSchema = z.string().regex(new RegExp(`^${ID_PATTERN}$`));

export function isValidId(value: unknown): value is string {
  return idSchema.safeParse(value).success;
}

/** Epoch milliseconds, from a Firestore `Timestamp` of either SDK or from the offline mirror. */
export const timestampSchema = z.union([
  z.number(),
  z
    .object({ seconds: z.number(), nanoseconds: z.number() })
    .transform(({ seconds, nanoseconds }) => seconds * 1000 + Math.floor(nanoseconds / 1_000_000)),
]);
export const optionalTimestampSchema = timestampSchema.nullable().default(null);

export const calendarDateSchema = z.iso.date(encodeValidationMessage('invalidDate'));
const categorySchema = z.enum(CATEGORIES, encodeValidationMessage('categoryRequired'));
export const regionSchema = z.enum(REGIONS, encodeValidationMessage('regionRequired'));
export const categoriesSchema = z.array(categorySchema).overwrite(uniq);
export const regionsSchema = z.array(regionSchema).overwrite(uniq);

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.refine((text) => text.length <= maxLength, encodeValidationMessage('tooLong', maxLength));
}

export function createSingleLineSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(normalizeSingleLineText), maxLength);
}

export function createMultilineSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(normalizeMultilineText), maxLength);
}

export const requiredNameSchema = createSingleLineSchema(LIMITS.nameLength).min(
  1,
  encodeValidationMessage('required'),
);

export function createTagsSchema(maxCount: number): z.ZodArray<z.ZodString> {
  return z
    .array(z.string())
    .overwrite(normalizeTags)
    .max(maxCount, encodeValidationMessage('tooMany', maxCount))
    .refine(
      (tags) => tags.every((tag) => tag.length <= LIMITS.nameLength),
      encodeValidationMessage('tooLong', LIMITS.nameLength),
    );
}

export function createKrwSchema(minAmount: number, maxAmount: number): z.ZodNumber {
  return z
    .number(encodeValidationMessage('required'))
    .int(encodeValidationMessage('invalidAmount'))
    .min(minAmount, encodeValidationMessage('tooSmall', minAmount))
    .max(maxAmount, encodeValidationMessage('tooLarge', maxAmount));
}

export function createDecimalSchema(minValue: number, maxValue: number, decimalCount: number): z.ZodNumber {
  return z
    .number(encodeValidationMessage('required'))
    .min(minValue, encodeValidationMessage('tooSmall', minValue))
    .max(maxValue, encodeValidationMessage('tooLarge', maxValue))
    .refine(
      (value) => Number(value.toFixed(decimalCount)) === value,
      encodeValidationMessage('tooManyDecimals', decimalCount),
    );
}

export const emailSchema = z
  .string()
  .overwrite((text) => normalizeSingleLineText(text).normalize('NFKC').toLowerCase())
  .min(1, encodeValidationMessage('required'))
  .max(LIMITS.emailLength, encodeValidationMessage('tooLong', LIMITS.emailLength))
  .regex(z.regexes.html5Email, encodeValidationMessage('invalidEmail'))
  .regex(/\.[a-z0-9-]{2,}$/, encodeValidationMessage('invalidEmail'));

/** E.164, or `null` for a blank field. */
export const phoneTextSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const phoneNumber = normalizePhoneNumber(text);
  if (phoneNumber === null)
    context.addIssue({ code: 'custom', message: encodeValidationMessage('invalidPhone') });
  return phoneNumber;
});

/** Text that the back office types in the console, where `10` may be stored as a number. */
export const consoleTextSchema = z.union([z.string(), z.number().transform(String)]);

/** Reduces a value that the back office types in the console to its canonical spelling. */
export function normalizeConsoleValue(value: unknown): unknown {
  return typeof value === 'string' ? value.normalize('NFKC').replace(/\s/g, '').toLowerCase() : value;
}
