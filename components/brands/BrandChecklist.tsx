import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { filterBrands, isBrandLinkable, type Brand } from '@/domain/brand';
import { LIMITS } from '@/domain/limits';

import { BrandLogo } from './BrandLogo';
import { useBrandSummary } from './useBrandSummary';

interface BrandChecklistProps {
  brands: Brand[];
  selectedIds: string[];
  onChange: (brandIds: string[]) => void;
}

export function BrandChecklist({ brands, selectedIds, onChange }: BrandChecklistProps): ReactNode {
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
