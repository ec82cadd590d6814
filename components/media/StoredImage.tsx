import { Image, type ImageContentFit, type ImageLoadEventData } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/contexts/ThemeContext';
import { useImageUri } from '@/hooks/useImageUri';
import { useIsOffline } from '@/hooks/useIsOffline';

interface StoredImageProps {
  /** A storage path or an HTTPS URL. */
  path: string | null;
  /** Drawn underneath, so it shows while `path` loads and when only it is cached. */
  thumbnailPath?: string | null;
  /** Shown when there is no image. The default is an icon. */
  fallback?: ReactNode;
  contentFit?: ImageContentFit;
  onLoad?: (event: ImageLoadEventData) => void;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** An image from the media store, cached on the phone by path. */
export function StoredImage({
  path,
  thumbnailPath = null,
  fallback,
  contentFit = 'cover',
  onLoad,
  style,
}: StoredImageProps): ReactNode {
  const { colors } = useTheme();
  const uri = useImageUri(path);
  const thumbnailUri = useImageUri(thumbnailPath);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [failedThumbnailUri, setFailedThumbnailUri] = useState<string | null>(null);
  const isMissing = uri === null || uri === failedUri;
  const isThumbnailMissing = !thumbnailUri || thumbnailUri === failedThumbnailUri;
  const isOffline = useIsOffline();

  // A signed URL is cached, so the download that failed offline has the same URI after reconnecting.
  useEffect(() => {
    if (!isOffline) return undefined;
    return () => {
      setFailedUri(null);
      setFailedThumbnailUri(null);
    };
  }, [isOffline]);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {isMissing && isThumbnailMissing && (fallback ?? <Icon name="image-outline" size={26} tone="muted" />)}
      {thumbnailPath && !isThumbnailMissing ? (
        <Image
          source={{ uri: thumbnailUri, cacheKey: thumbnailPath }}
          recyclingKey={thumbnailPath}
          contentFit={contentFit}
          onError={() => setFailedThumbnailUri(thumbnailUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri && path && !isMissing ? (
        <Image
          source={{ uri, cacheKey: path }}
          recyclingKey={path}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          transition={120}
          onLoad={onLoad}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
