import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { useFormatters } from '@/hooks/useFormatters';
import { useProposalAllowance } from '@/hooks/useProposalAllowance';
import { useProposalDrafts } from '@/hooks/useProposalDrafts';

/** Writing needs neither points nor a connection, so only the limit per project disables it. */
export function WriteProposalBar({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatters();
  const { cost, balance, remainingCount } = useProposalAllowance(projectId);
  const hasDraft = useProposalDrafts().some((draft) => draft.projectId === projectId);
  const isLimitReached = remainingCount === 0;
  const needsPoints = !isLimitReached && cost !== undefined && balance !== undefined && balance < cost;
  const limitHint = isLimitReached ? formatErrorCode('limit') : null;

  return (
    <ActionBar
      hint={needsPoints ? t('feed.project.needsPoints') : limitHint}
      messageAction={
        needsPoints ? { label: t('wallet.recharge'), onPress: () => router.push('/rep/recharge') } : undefined
      }
    >
      <Button
        icon="create-outline"
        label={t(hasDraft ? 'feed.project.continueDraft' : 'feed.project.write')}
        isDisabled={isLimitReached}
        onPress={() => router.push(`/rep/projects/${projectId}/propose`)}
      />
    </ActionBar>
  );
}
