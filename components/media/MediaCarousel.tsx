import { clamp } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DETAIL_SHEET_OVERLAP } from '@/components/layout/DetailHeader';
import { FadedSwatch } from '@/components/ui/FadedSwatch';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { useTheme } from '@/contexts/ThemeContext';
import type { Category } from '@/domain/catalog';
import { spacing } from '@/theme/tokens';

import { formatCarouselPosition, type CarouselItem } from './carousel-item';
import { ImageTouchable } from './ImageTouchable';
import { ImageViewer } from './ImageViewer';
import { PdfSlide } from './PdfSlide';
import { StoredImage } from './StoredImage';

interface MediaCarouselProps {
  items: readonly CarouselItem[];
  /** The category whose faded swatch shows when there are no items. */
  fallbackCategory?: Category;
  /** The height below the status bar. */
  height?: number;
}

/** The hero of a `DetailHeader`. A tap opens an image full screen, and a long press offers to save it. */
export function MediaCarousel({ items, fallbackCategory, height = 240 }: MediaCarouselProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [scrollIndex, setScrollIndex] = useState(0);
  const [viewedPath, setViewedPath] = useState<string | null>(null);
  const slideSize = { width, height: height + insets.top };
  const images = items.filter((item) => item.type === 'image');

  if (items.length === 0)
    return (
      <View style={[slideSize, { backgroundColor: colors.surfaceMuted }]}>
        <FadedSwatch category={fallbackCategory} />
        <PhotoLabel icon="image-outline" label={t('viewer.noImages')} style={styles.label} />
      </View>
    );

  function renderSlide({ item, index }: { item: CarouselItem; index: number }): ReactElement {
    if (item.type === 'pdf')
      return <PdfSlide item={item} style={[slideSize, { paddingTop: insets.top + spacing.xxxl }]} />;
    const label = item.label ?? t('viewer.image');
    return (
      <ImageTouchable
        imagePath={item.path}
        aria-label={t('viewer.imageLabel', { label, position: index + 1, total: items.length })}
        onPress={() => setViewedPath(item.path)}
      >
        <StoredImage path={item.path} thumbnailPath={item.thumbnailPath} style={slideSize} />
      </ImageTouchable>
    );
  }

  return (
    <View style={slideSize}>
      <FlatList
        horizontal
        pagingEnabled
        data={items}
        keyExtractor={(item) => item.path}
        renderItem={renderSlide}
        getItemLayout={(_items, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={2}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setScrollIndex(Math.round(nativeEvent.contentOffset.x / width))}
      />
      <PhotoLabel
        label={formatCarouselPosition(items, clamp(scrollIndex, 0, items.length - 1))}
        style={styles.label}
      />
      <ImageViewer images={images} path={viewedPath} onClose={() => setViewedPath(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: spacing.md,
    maxWidth: '80%',
    bottom: DETAIL_SHEET_OVERLAP + spacing.md,
  },
});
