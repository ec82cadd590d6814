import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { SWATCHES } from '@/constants/swatches';
import type { Proposal } from '@/domain/proposal';
import { getThumbnailPath } from '@/domain/storage-paths';
import { radius } from '@/theme/tokens';

interface ProposalThumbnailProps {
  proposal: Pick<Proposal, 'imagePaths' | 'category'>;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The proposal's first image. Without one, a faded swatch names the category without posing as the product. */
export function ProposalThumbnail({ proposal, size = 48, style }: ProposalThumbnailProps): ReactNode {
  const [imagePath] = proposal.imagePaths;
  return (
    <StoredImage
      path={imagePath === undefined ? null : getThumbnailPath(imagePath)}
      fallback={
        <Image source={SWATCHES[proposal.category]} style={[StyleSheet.absoluteFill, styles.swatch]} />
      }
      style={[{ width: size, height: size, borderRadius: size > 60 ? radius.md : radius.sm }, style]}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { opacity: 0.35 },
});
