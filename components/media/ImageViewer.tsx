import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { useTheme } from '@/contexts/ThemeContext';
import { useSaveImage } from '@/hooks/useSaveImage';
import { spacing } from '@/theme/tokens';

import { formatCarouselPosition, type CarouselItem } from './carousel-item';
import { SaveImageSheet } from './SaveImageSheet';
import { StoredImage } from './StoredImage';

/** Shows a 2048 px image, such as a panorama, at about one pixel a point. A double tap zooms to it. */
const MAX_SCALE = 5;

interface ImageViewerProps {
  images: CarouselItem[];
  /** The viewer is open while this is the path of one of `images`, and starts at that image. */
  path: string | null;
  onClose: () => void;
}

/** The full-screen viewer: pinch or double-tap to zoom, swipe for the next image. */
export function ImageViewer({ path, ...props }: ImageViewerProps): ReactNode {
  const initialIndex = props.images.findIndex((image) => image.path === path);
  if (initialIndex < 0) return null;
  return (
    <Overlay placement="center" onClose={props.onClose}>
      <ViewerContent {...props} initialIndex={initialIndex} />
    </Overlay>
  );
}

function ViewerContent({
  images,
  initialIndex,
  onClose,
}: Omit<ImageViewerProps, 'path'> & { initialIndex: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const saveImage = useSaveImage();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [sheetPath, setSheetPath] = useState<string | null>(null);
  const image = images[index];

  function showImage(nextIndex: number): void {
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  return (
    <View role="dialog" style={[StyleSheet.absoluteFill, { backgroundColor: colors.viewerBackground }]}>
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={images}
        keyExtractor={({ path }) => path}
        renderItem={(item) => <FittedImage image={item} />}
        initialIndex={initialIndex}
        maxScale={MAX_SCALE}
        windowSize={3}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onLongPress={(_event, pressedIndex) => setSheetPath(images[pressedIndex]?.path ?? null)}
      />
      <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <IconButton icon="close" variant="floating" label={t('common.close')} onPress={onClose} />
        {image && (
          <IconButton
            icon="download-outline"
            variant="floating"
            label={t('viewer.saveToPhotos')}
            isDisabled={saveImage.isPending}
            onPress={() => saveImage.run(image.path)}
          />
        )}
      </View>
      {images.length > 1 && (
        <View style={[styles.bar, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-back"
            variant="floating"
            label={t('viewer.previous')}
            isDisabled={index === 0}
            onPress={() => showImage(index - 1)}
          />
          <PhotoLabel label={formatCarouselPosition(images, index)} style={styles.position} />
          <IconButton
            icon="chevron-forward"
            variant="floating"
            label={t('viewer.next')}
            isDisabled={index >= images.length - 1}
            onPress={() => showImage(index + 1)}
          />
        </View>
      )}
      <SaveImageSheet path={sheetPath} onClose={() => setSheetPath(null)} />
    </View>
  );
}

/** The whole image, sized to its own proportions so that panning stops at its edges. */
function FittedImage({ image }: { image: CarouselItem }): ReactNode {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(1);

  return (
    <StoredImage
      path={image.path}
      thumbnailPath={image.thumbnailPath}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[fitContainer(aspectRatio, windowSize), { backgroundColor: colors.transparent }]}
    />
  );
}

const styles = StyleSheet.create({
  position: { flexShrink: 1, marginHorizontal: spacing.sm },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
