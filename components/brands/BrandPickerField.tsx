import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LoadableView } from '@/components/data/LoadableView';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { getExistingBrandIds } from '@/domain/brand';
import { useBrands } from '@/hooks/useBrands';

import { BrandChecklist } from './BrandChecklist';

/** The brands that a rep represents, chosen from the gallery. The form value is their ids. */
export function BrandPickerField<TValues extends FieldValues, TOutput>(
  props: ControlledFieldProps<TValues, TOutput, string[]>,
): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, fieldProps } = useField<TValues, TOutput, string[]>(props);
  const brands = useBrands();
  const [isOpen, setIsOpen] = useState(false);
  const selectedNames = (brands.data ?? []).filter(({ id }) => value.includes(id)).map(({ name }) => name);

  return (
    <Field {...fieldProps}>
      <PickerBox
        label={props.label}
        icon="grid-outline"
        valueText={selectedNames.length === 0 ? null : selectedNames.join(', ')}
        placeholder={t('brands.picker.placeholder')}
        isOpen={isOpen}
        isInvalid={fieldProps.error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        isScrollable={false}
        title={props.label}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <LoadableView loadable={brands} skeleton={<RowSkeleton count={3} />}>
          {(allBrands) => (
            <BrandChecklist
              brands={allBrands}
              selectedIds={getExistingBrandIds(value, allBrands)}
              onChange={setValue}
            />
          )}
        </LoadableView>
      </BottomSheet>
    </Field>
  );
}
