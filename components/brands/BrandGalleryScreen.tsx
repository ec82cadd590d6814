import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { CategoryChip } from '@/components/ui/CategoryChip';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { GridSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { useCurrentUser } from '@/contexts/SessionContext';
import { filterBrands, type BrandFilter } from '@/domain/brand';
import { CATEGORIES } from '@/domain/catalog';
import { withData } from '@/hooks/loadable';
import { useBrands } from '@/hooks/useBrands';
import { spacing } from '@/theme/tokens';

import { BrandTile } from './BrandTile';

const NO_FILTER: BrandFilter = { category: null, searchText: '' };

export function BrandGalleryScreen(): ReactNode {
  const { t } = useTranslation();
  const { brandIds } = useCurrentUser();
  const brands = useBrands();
  const [filter, setFilter] = useState(NO_FILTER);
  const matchingBrands = useMemo(
    () => brands.data && filterBrands(brands.data, filter),
    [brands.data, filter],
  );
  const categories = CATEGORIES.filter((category) =>
    brands.data?.some((brand) => brand.categories.includes(category)),
  );

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('brands.title')}
          caption={
            brands.data?.length ? t('brands.count', { count: brands.data.length }) : t('brands.caption')
          }
        />
      }
      banner={<ConnectionBanner loadable={brands} />}
    >
      <LoadableList
        numColumns={2}
        loadable={withData(brands, matchingBrands)}
        keyExtractor={(brand) => brand.id}
        renderItem={({ item, index }) => (
          <BrandTile
            brand={item}
            isLinked={brandIds.includes(item.id)}
            column={index % 2 === 0 ? 'left' : 'right'}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchField
              value={filter.searchText}
              onChangeText={(searchText) => setFilter({ ...filter, searchText })}
              placeholder={t('brands.search')}
            />
            {categories.length > 0 && (
              <ChipRow>
                <Chip
                  role="radio"
                  label={t('common.all')}
                  isSelected={filter.category === null}
                  onPress={() => setFilter({ ...filter, category: null })}
                />
                {categories.map((category) => (
                  <CategoryChip
                    key={category}
                    role="radio"
                    category={category}
                    isSelected={category === filter.category}
                    onPress={() => setFilter({ ...filter, category })}
                  />
                ))}
              </ChipRow>
            )}
          </View>
        }
        skeleton={<GridSkeleton />}
        empty={
          brands.data?.length === 0 ? (
            <EmptyState
              icon="grid-outline"
              title={t('brands.empty.title')}
              message={t('brands.empty.message')}
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title={t('brands.noMatch.title')}
              message={t('brands.noMatch.message')}
              action={{ label: t('brands.noMatch.action'), onPress: () => setFilter(NO_FILTER) }}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: spacing.sm },
});
