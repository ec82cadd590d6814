import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { StoredImage } from '@/components/media/StoredImage';
import { FadedSwatch } from '@/components/ui/FadedSwatch';
import type { Proposal } from '@/domain/proposal';
import { getThumbnailPath } from '@/domain/storage-paths';
import { radius } from '@/theme/tokens';

interface ProposalThumbnailProps {
  proposal: Pick<Proposal, 'imagePaths' | 'category'>;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The proposal's first image, or the faded swatch of its category. */
export function ProposalThumbnail({ proposal, size = 48, style }: ProposalThumbnailProps): ReactNode {
  const [imagePath] = proposal.imagePaths;
  return (
    <StoredImage
      path={imagePath === undefined ? null : getThumbnailPath(imagePath)}
      fallback={<FadedSwatch category={proposal.category} />}
      style={[{ width: size, height: size, borderRadius: size > 60 ? radius.md : radius.sm }, style]}
    />
  );
}
