import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { getProposalBadge, type Proposal, type ProposalBadge } from '@/domain/proposal';
import type { Tone } from '@/theme/tokens';

const BADGE_TONES: Record<ProposalBadge, Tone> = {
  sent: 'neutral',
  viewed: 'info',
  liked: 'like',
  accepted: 'primary',
  blocked: 'danger',
  withdrawn: 'warning',
};

export function ProposalStatusBadge({
  proposal,
}: {
  proposal: Pick<Proposal, 'status' | 'hiddenByBlock'>;
}): ReactNode {
  const { t } = useTranslation();
  const badge = getProposalBadge(proposal);
  return <Badge label={t(`catalog.proposalBadge.${badge}`)} tone={BADGE_TONES[badge]} />;
}
