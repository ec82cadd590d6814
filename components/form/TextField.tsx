import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field } from '@/components/form/Field';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { IconButton } from '@/components/ui/IconButton';
import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';
import { Typography } from '@/components/ui/Typography';
import { formatNumber } from '@/domain/money';
import { normalizeMultilineText } from '@/domain/text';

type InputOptions = Pick<
  InputBoxProps,
  | 'ref'
  | 'icon'
  | 'suffix'
  | 'placeholder'
  | 'multiline'
  | 'keyboardType'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'textContentType'
  | 'returnKeyType'
  | 'editable'
  | 'selectTextOnFocus'
  | 'testID'
>;

export interface TextFieldProps<TValues extends FieldValues, TOutput>
  extends ControlledFieldProps<TValues, TOutput, string>, InputOptions {
  /** Shows a character counter. Typing is never cut off: the schema reports the excess. */
  lengthLimit?: number;
  isPassword?: boolean;
  /** Replaces `label` for screen readers, where several fields share a short label. */
  accessibilityLabel?: string;
  /** Runs on the return key. Without it, the key moves to the next input. */
  onSubmitEditing?: () => void;
  /** Returns a line to show under the input, such as the parsed value. */
  formatPreview?: (text: string) => string | null;
}

function focusNextInput(): void {
  KeyboardController.setFocusTo('next');
}

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  isLabelHidden,
  isRequired,
  hint,
  style,
  lengthLimit,
  isPassword = false,
  accessibilityLabel = label,
  onSubmitEditing,
  formatPreview,
  ...inputOptions
}: TextFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, markTouched, fieldProps } = useField<TValues, TOutput, string>({
    control,
    name,
    label,
    isLabelHidden,
    isRequired,
    hint,
    style,
  });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const preview = formatPreview?.(value);

  const isLastInput = onSubmitEditing !== undefined || inputOptions.returnKeyType === 'done';
  const returnKeyProps: InputBoxProps = isLastInput
    ? { returnKeyType: 'done', onSubmitEditing: () => onSubmitEditing?.() }
    : { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextInput };
  const passwordProps: InputBoxProps = {
    secureTextEntry: !isPasswordVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    suffix: (
      <IconButton
        icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
        variant="plain"
        tone="muted"
        label={t(isPasswordVisible ? 'common.form.hidePassword' : 'common.form.showPassword')}
        onPress={() => {
          setIsPasswordVisible(!isPasswordVisible);
        }}
      />
    ),
  };

  return (
    <Field
      {...fieldProps}
      labelAccessory={lengthLimit !== undefined && <CharacterCounter text={value} limit={lengthLimit} />}
    >
      <InputBox
        {...(!inputOptions.multiline && returnKeyProps)}
        {...(isPassword && passwordProps)}
        {...inputOptions}
        aria-label={accessibilityLabel}
        accessibilityHint={isRequired ? t('common.form.required') : hint}
        value={value}
        onChangeText={setValue}
        onBlur={markTouched}
        isInvalid={fieldProps.error !== undefined}
      />
      {preview ? (
        <Typography variant="caption" tone="primary" isTabular>
          {preview}
        </Typography>
      ) : null}
    </Field>
  );
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactNode {
  const { length } = normalizeMultilineText(text);
  return (
    <Typography
      variant="caption"
      tone={length > limit ? 'danger' : 'muted'}
      isTabular
    >{`${formatNumber(length)} / ${formatNumber(limit)}`}</Typography>
  );
}
