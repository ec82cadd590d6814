import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

export function EmailField<TValues extends FieldValues, TOutput>(
  props: Pick<TextFieldProps<TValues, TOutput>, 'control' | 'name' | 'onSubmitEditing'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField<TValues, TOutput>
      {...props}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail-outline"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
    />
  );
}
