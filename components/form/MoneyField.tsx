import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { formatKrw, parseKrwAmount } from '@/domain/money';

function formatParsedAmount(text: string): string | null {
  const amount = parseKrwAmount(text);
  return amount === null ? null : formatKrw(amount);
}

/** The form value is the typed text: parse it with `krwTextSchema`. The full keyboard allows 만 and 억. */
export function MoneyField<TValues extends FieldValues, TOutput>(
  props: Omit<
    TextFieldProps<TValues, TOutput>,
    'formatPreview' | 'keyboardType' | 'multiline' | 'isPassword'
  >,
): ReactNode {
  return (
    <TextField autoCorrect={false} autoCapitalize="none" {...props} formatPreview={formatParsedAmount} />
  );
}
