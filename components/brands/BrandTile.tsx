import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { StoredImage } from '@/components/media/StoredImage';
import { Badge } from '@/components/ui/Badge';
import { FadedSwatch } from '@/components/ui/FadedSwatch';
import { Typography } from '@/components/ui/Typography';
import { getBrandImagePaths, type Brand } from '@/domain/brand';
import { radius, spacing } from '@/theme/tokens';

import { BrandLogo } from './BrandLogo';
import { useBrandSummary } from './useBrandSummary';

interface BrandTileProps {
  brand: Brand;
  isLinked: boolean;
  column: 'left' | 'right';
}

export const BrandTile = memo(function BrandTile({ brand, isLinked, column }: BrandTileProps): ReactNode {
  const { t } = useTranslation();
  const summary = useBrandSummary(brand);
  const coverPath = getBrandImagePaths(brand)[0] ?? null;

  return (
    <ImageTouchable
      imagePath={coverPath}
      onPress={() => router.push({ pathname: '/brands/[brandId]', params: { brandId: brand.id } })}
      style={[styles.tile, styles[column]]}
    >
      <View style={styles.picture}>
        <StoredImage
          path={coverPath}
          fallback={
            <>
              <FadedSwatch category={brand.categories[0]} />
              <BrandLogo brand={brand} size={64} />
            </>
          }
          style={styles.cover}
        />
        {isLinked && <Badge label={t('brands.yourBrand')} style={styles.badge} />}
      </View>
      <Typography variant="bodyStrong" numberOfLines={1}>
        {brand.name}
      </Typography>
      <Typography variant="caption" tone="muted" numberOfLines={1}>
        {summary}
      </Typography>
    </ImageTouchable>
  );
});

const styles = StyleSheet.create({
  tile: { marginBottom: spacing.lg },
  left: { marginRight: 6 },
  right: { marginLeft: 6 },
  picture: { marginBottom: 6 },
  cover: { aspectRatio: 1, borderRadius: radius.lg },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
