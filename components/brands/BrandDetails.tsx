import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DetailScrollProps } from '@/components/layout/DetailFrame';
import { DetailHeader } from '@/components/layout/DetailHeader';
import type { CarouselItem } from '@/components/media/carousel-item';
import { ImageViewer } from '@/components/media/ImageViewer';
import { MediaCarousel } from '@/components/media/MediaCarousel';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useCurrentUser } from '@/contexts/SessionContext';
import { getBrandImagePaths, type Brand } from '@/domain/brand';
import { spacing } from '@/theme/tokens';

import { BrandLogo } from './BrandLogo';
import { ProductLineCard } from './ProductLineCard';
import { useBrandSummary } from './useBrandSummary';

export function BrandDetails({
  brand,
  scrollProps,
}: {
  brand: Brand;
  scrollProps: DetailScrollProps;
}): ReactNode {
  const { t } = useTranslation();
  const isLinked = useCurrentUser().brandIds.includes(brand.id);
  const summary = useBrandSummary(brand);
  const [viewedPath, setViewedPath] = useState<string | null>(null);
  const images = getBrandImagePaths(brand).map((path): CarouselItem => ({
    type: 'image',
    path,
    label: brand.productLines.find((productLine) => productLine.imagePath === path)?.name,
  }));

  return (
    <>
      <FlashList
        {...scrollProps}
        data={brand.productLines}
        renderItem={({ item }) => <ProductLineCard productLine={item} onImagePress={setViewedPath} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <DetailHeader hero={<MediaCarousel items={images} fallbackCategory={brand.categories[0]} />}>
            <View style={styles.identity}>
              <BrandLogo brand={brand} size={56} />
              <View style={styles.titles}>
                <Typography variant="title" role="heading">
                  {brand.name}
                </Typography>
                <Typography variant="caption" tone="muted">
                  {summary}
                </Typography>
              </View>
            </View>
            {isLinked && <Badge label={t('brands.yourBrand')} style={styles.badge} />}
            {brand.description !== '' && <Typography selectable>{brand.description}</Typography>}
            <SectionHeader title={t('brands.productLines')} style={styles.sectionHeader} />
          </DetailHeader>
        }
        ListEmptyComponent={
          <Notice tone="neutral" message={t('brands.noProductLines')} style={styles.notice} />
        }
      />
      <ImageViewer images={images} path={viewedPath} onClose={() => setViewedPath(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
  sectionHeader: { marginTop: spacing.xs, marginBottom: -spacing.xs },
  notice: { marginHorizontal: spacing.lg },
});
