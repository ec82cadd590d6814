import type { ReactNode } from 'react';

import type { Proposal } from '@/domain/proposal';
import { getThumbnailPath } from '@/domain/storage-paths';

import { MediaCarousel } from './MediaCarousel';

export function ProposalCarousel({
  proposal,
}: {
  proposal: Pick<Proposal, 'imagePaths' | 'category'>;
}): ReactNode {
  return (
    <MediaCarousel
      items={proposal.imagePaths.map((path) => ({
        type: 'image',
        path,
        thumbnailPath: getThumbnailPath(path),
      }))}
      fallbackCategory={proposal.category}
      height={proposal.imagePaths.length === 0 ? 150 : 240}
    />
  );
}
