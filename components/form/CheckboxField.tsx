import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { Checkbox } from '@/components/ui/Checkbox';

export function CheckboxField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, boolean>,
): ReactNode {
  const { value, setValue, fieldProps } = useField<TValues, TOutput, boolean>(props);
  return (
    <Field {...fieldProps} isLabelHidden>
      <Checkbox label={props.label} isChecked={value} onChange={setValue} />
    </Field>
  );
}
