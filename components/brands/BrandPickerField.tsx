import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { LoadableView } from '@/components/data/LoadableView';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import { useField, type ControlledFieldProps } from '@/components/form/useField';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { filterBrands, getExistingBrandIds, isBrandLinkable, type Brand } from '@/domain/brand';
import { LIMITS } from '@/domain/limits';
import { useBrands } from '@/hooks/useBrands';

import { BrandLogo } from './BrandLogo';
import { useBrandSummary } from './useBrandSummary';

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

interface BrandChecklistProps {
  brands: Brand[];
  selectedIds: string[];
  onChange: (brandIds: string[]) => void;
}

function BrandChecklist({ brands, selectedIds, onChange }: BrandChecklistProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const isFull = selectedIds.length >= LIMITS.linkedBrandCount;

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('brands.search')} />
      {isFull && <Notice message={t('brands.linkLimit', { limit: LIMITS.linkedBrandCount })} />}
      <FlatList
        data={filterBrands(brands, { category: null, searchText }).filter(isBrandLinkable)}
        keyExtractor={(brand) => brand.id}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { height: height / 2 }]}
        ListEmptyComponent={
          <Notice
            tone="neutral"
            message={t(brands.length === 0 ? 'brands.empty.message' : 'brands.noMatch.title')}
          />
        }
        renderItem={({ item }) => (
          <BrandOption
            brand={item}
            isSelected={selectedIds.includes(item.id)}
            isFull={isFull}
            onPress={() => onChange(xor(selectedIds, [item.id]))}
          />
        )}
      />
    </>
  );
}

interface BrandOptionProps {
  brand: Brand;
  isSelected: boolean;
  isFull: boolean;
  onPress: () => void;
}

function BrandOption({ brand, isSelected, isFull, onPress }: BrandOptionProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={brand.name}
      maxLines={2}
      title={brand.name}
      caption={useBrandSummary(brand)}
      leading={<BrandLogo brand={brand} />}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isSelected ? 'primary' : 'muted'}
        />
      }
      isDisabled={isFull && !isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1 },
});
