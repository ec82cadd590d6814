import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LikeButton } from '@/components/ui/LikeButton';
import type { Proposal } from '@/domain/proposal';
import { useProposalLike } from '@/hooks/useProposalLike';

interface ProposalLikeButtonProps {
  proposal: Proposal;
  variant?: 'plain' | 'tile';
}

export function ProposalLikeButton({ proposal, variant }: ProposalLikeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isLiked, setIsLiked } = useProposalLike(proposal);
  return (
    <LikeButton
      isLiked={isLiked}
      onChange={setIsLiked}
      variant={variant}
      accessibilityLabel={t(isLiked ? 'proposals.unlike' : 'proposals.like', {
        product: proposal.productName,
      })}
    />
  );
}
