import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChoiceOption } from '@/components/form/ChoiceChipsField';
import { Field } from '@/components/form/Field';
import { MultiChoiceChipsField } from '@/components/form/MultiChoiceChipsField';
import { PickerBox } from '@/components/form/PickerBox';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { REGIONS, type Region } from '@/domain/catalog';

function useRegionOptions(): ChoiceOption<Region>[] {
  const { t } = useTranslation();
  return REGIONS.map((region) => ({ value: region, label: t(`catalog.region.${region}`) }));
}

/** One region, chosen in a sheet. */
export function RegionField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, Region | null>,
): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, fieldProps } = useField<TValues, TOutput, Region | null>(props);
  const options = useRegionOptions();
  const [isOpen, setIsOpen] = useState(false);

  function selectRegion(region: Region): void {
    setValue(region);
    setIsOpen(false);
  }

  return (
    <Field {...fieldProps}>
      <PickerBox
        label={props.label}
        icon="location-outline"
        valueText={value === null ? null : t(`catalog.region.${value}`)}
        placeholder={t('common.form.chooseRegion')}
        isOpen={isOpen}
        isInvalid={fieldProps.error !== undefined}
        onPress={() => {
          setIsOpen(true);
        }}
      />
      <BottomSheet
        isVisible={isOpen}
        title={props.label}
        onClose={() => {
          setIsOpen(false);
        }}
      >
        <ChipGroup role="radiogroup">
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => {
                selectRegion(option.value);
              }}
            />
          ))}
        </ChipGroup>
      </BottomSheet>
    </Field>
  );
}

export function MultiRegionField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, Region[]>,
): ReactNode {
  return <MultiChoiceChipsField<TValues, TOutput, Region> {...props} options={useRegionOptions()} />;
}
