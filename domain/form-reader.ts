import * as z from 'zod';

import { isDecimalInAnyUnit, parseDecimal, type NumberUnit } from './typed-number-schemas';
import { encodeValidationMessage } from './validation';

/** Parses one field, or reports its issues at `path` and returns `undefined`. */
export type FieldReader = <Value>(
  path: string[],
  schema: z.ZodType<Value>,
  input: unknown,
) => Value | undefined;

/** Lets a form schema continue after an invalid field, so that all errors show at once. */
export function createFieldReader(context: z.RefinementCtx): FieldReader {
  return (path, schema, input) => {
    const result = schema.safeParse(input);
    for (const { message } of result.error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return result.data;
  };
}

/** Parses the text of a number field of `unit`, and applies `schema` to the number. Blank text is `null`. */
export function createDecimalTextSchema(unit: NumberUnit, schema: z.ZodNumber): z.ZodType<number | null> {
  return z
    .string()
    .transform((text, context) => {
      if (text.trim() === '') return null;
      const value = parseDecimal(text, unit);
      if (value === null) {
        const messageKey = isDecimalInAnyUnit(text) ? 'unitMismatch' : 'invalidNumber';
        context.addIssue({ code: 'custom', message: encodeValidationMessage(messageKey) });
      }
      return value;
    })
    .pipe(schema.nullable());
}
