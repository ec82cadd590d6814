import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/form/Field';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { Chip, type ChipProps } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { spacing } from '@/theme/tokens';

export interface ChoiceOption<TChoice> extends Pick<
  ChipProps,
  'label' | 'icon' | 'swatch' | 'isDisabled' | 'isFlexible'
> {
  value: TChoice;
}

interface ChoiceChipsFieldProps<TValues extends FieldValues, TOutput, TChoice> extends ControlledFieldProps<
  TValues,
  TOutput,
  TChoice | null
> {
  options: readonly ChoiceOption<TChoice>[];
}

/** A single choice. The form value is an option's value, or `null` before one is chosen. */
export function ChoiceChipsField<
  TValues extends FieldValues,
  TOutput,
  TChoice extends string | number | boolean,
>({ options, ...props }: ChoiceChipsFieldProps<TValues, TOutput, TChoice>): ReactNode {
  const { value, setValue, fieldProps } = useField<TValues, TOutput, TChoice | null>(props);
  return (
    <Field {...fieldProps}>
      <ChipGroup
        role="radiogroup"
        aria-label={props.label}
        style={options.some(({ isFlexible }) => isFlexible) && styles.flexibleGroup}
      >
        {options.map(({ value: choice, ...chipProps }) => (
          <Chip
            key={String(choice)}
            {...chipProps}
            role="radio"
            isSelected={choice === value}
            onPress={() => {
              setValue(choice);
            }}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Six touch targets fit in a card on a screen 360 wide only with this gap.
  flexibleGroup: { columnGap: spacing.xs },
});
