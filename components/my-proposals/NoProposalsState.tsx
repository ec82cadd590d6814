import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { ProposalStage } from '@/domain/sent-proposals';

import { STAGE_APPEARANCES } from './stage-appearances';

/** The empty state of a list of the proposals that have reached `stage`. */
export function NoProposalsState({
  stage,
  onBrowse,
}: {
  stage: ProposalStage;
  onBrowse: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={STAGE_APPEARANCES[stage].icon}
      title={t(`myProposals.empty.${stage}`)}
      message={t(stage === 'sent' ? 'myProposals.empty.sentMessage' : 'myProposals.empty.responseMessage')}
      action={{ label: t('feed.browse'), onPress: onBrowse }}
    />
  );
}
