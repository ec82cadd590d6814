import { useController, type Control, type FieldValues, type FieldPathByValue } from 'react-hook-form';

import type { FieldProps } from '@/components/form/Field';

/** The props of every controlled field. `name` must be the path of a `TValue` in the form's values. */
export interface ControlledFieldProps<TValues extends FieldValues, TOutput, TValue> extends Pick<
  FieldProps,
  'label' | 'isLabelHidden' | 'isRequired' | 'hint' | 'style'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, TValue>;
}

interface FieldBinding<TValue> {
  value: TValue;
  setValue: (value: TValue) => void;
  markTouched: () => void;
  /** Spread on the `Field` around the control. */
  fieldProps: Omit<FieldProps, 'children'>;
}

/** Binds a control to the form. It registers no input ref, because `FormScrollView` reveals the first error. */
export function useField<TValues extends FieldValues, TOutput, TValue>({
  control,
  name,
  label,
  isLabelHidden,
  isRequired,
  hint,
  style,
}: ControlledFieldProps<TValues, TOutput, TValue>): FieldBinding<TValue> {
  const { field, fieldState } = useController({ control, name });
  // An error on a list's item has no message of its own at the list's path.
  const error = fieldState.error && (fieldState.error.message ?? fieldState.error.root?.message ?? 'invalid');
  return {
    value: field.value,
    setValue: field.onChange,
    markTouched: field.onBlur,
    fieldProps: { label, isLabelHidden, isRequired, hint, style, error },
  };
}
