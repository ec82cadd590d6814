import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { MultiChoiceChipsField } from '@/components/form/MultiChoiceChipsField';
import { PickerBox } from '@/components/form/PickerBox';
import { RegionChips } from '@/components/form/RegionChips';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { REGIONS, type Region } from '@/domain/catalog';

/** One region, chosen in a sheet. */
export function RegionField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, Region | null>,
): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, fieldProps } = useField<TValues, TOutput, Region | null>(props);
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
        <RegionChips value={value} onChange={selectRegion} />
      </BottomSheet>
    </Field>
  );
}

export function MultiRegionField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, Region[]>,
): ReactNode {
  const { t } = useTranslation();
  const options = REGIONS.map((region) => ({ value: region, label: t(`catalog.region.${region}`) }));
  return <MultiChoiceChipsField<TValues, TOutput, Region> {...props} options={options} />;
}
