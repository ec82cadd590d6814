import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ChoiceOption } from '@/components/form/ChoiceChipsField';
import { Field } from '@/components/form/Field';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';

interface MultiChoiceChipsFieldProps<
  TValues extends FieldValues,
  TOutput,
  TChoice,
> extends ControlledFieldProps<TValues, TOutput, TChoice[]> {
  options: readonly ChoiceOption<TChoice>[];
}

/** The form value lists the chosen values in the order in which they were chosen. */
export function MultiChoiceChipsField<TValues extends FieldValues, TOutput, TChoice extends string>({
  options,
  ...props
}: MultiChoiceChipsFieldProps<TValues, TOutput, TChoice>): ReactNode {
  const { value, setValue, fieldProps } = useField<TValues, TOutput, TChoice[]>(props);
  return (
    <Field {...fieldProps}>
      <ChipGroup role="group" aria-label={props.label}>
        {options.map(({ value: choice, ...chipProps }) => (
          <Chip
            key={choice}
            {...chipProps}
            role="checkbox"
            isSelected={value.includes(choice)}
            onPress={() => {
              setValue(xor(value, [choice]));
            }}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
