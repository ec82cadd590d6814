import type { IconName } from '@/components/ui/Icon';
import type { ProposalStage } from '@/domain/sent-proposals';
import type { Tone } from '@/theme/tokens';

export const STAGE_APPEARANCES: Record<ProposalStage, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'paper-plane-outline', tone: 'neutral' },
  viewed: { icon: 'eye-outline', tone: 'info' },
  liked: { icon: 'heart-outline', tone: 'like' },
  accepted: { icon: 'checkmark-circle-outline', tone: 'primary' },
};
