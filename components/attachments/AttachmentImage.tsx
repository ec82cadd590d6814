import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import type { Attachment } from '@/domain/attachment';
import { useLocalFileUri } from '@/hooks/useLocalFileUri';

interface AttachmentImageProps {
  attachment: Attachment;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

/** The thumbnail of an image attachment: this phone's copy, or else the stored file that it comes from. */
export function AttachmentImage({
  attachment,
  contentFit = 'cover',
  style,
}: AttachmentImageProps): ReactNode {
  const { item, source, isReferenced } = attachment;
  const localUri = useLocalFileUri(item.thumbnailPath ?? item.storagePath);

  if (localUri === null) {
    const stored = isReferenced ? item : (source ?? item);
    return (
      <StoredImage path={stored.thumbnailPath ?? stored.storagePath} contentFit={contentFit} style={style} />
    );
  }
  return (
    <View style={[styles.frame, style]}>
      {localUri !== undefined && (
        <Image source={{ uri: localUri }} contentFit={contentFit} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
