import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { LIMITS } from '@/domain/limits';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import type { ProposalSubmission } from '@/hooks/useProposalSubmission';
import type { SendCost } from '@/hooks/useSendCost';
import { playErrorHaptic } from '@/utils/haptics';

interface ProposalEditorActionsProps {
  submission: ProposalSubmission;
  fork: AsyncAction<[]>;
  sendCost: SendCost | null;
  /** The rep's other proposals for this project. */
  sentCount: number;
  isProjectAvailable: boolean;
  /** Why sending must wait. */
  hint: string | null;
  onSend: () => void;
}

export function ProposalEditorActions(props: ProposalEditorActionsProps): ReactNode {
  const { t } = useTranslation();
  const { submission, fork } = props;
  if (submission.earlierSend === null) return <SendBar {...props} />;

  const isChanged = submission.earlierSend === 'changed';
  return (
    <ActionBar hint={t(isChanged ? 'proposalEditor.alreadySent.changed' : 'errors.already-sent')}>
      {isChanged && (
        <Button
          variant="outline"
          label={t('proposalEditor.alreadySent.keep')}
          isLoading={fork.isPending}
          onPress={() => fork.run()}
        />
      )}
      <Button label={t('proposalEditor.alreadySent.view')} onPress={submission.openSentProposal} />
    </ActionBar>
  );
}

function SendBar({
  submission,
  sendCost,
  sentCount,
  isProjectAvailable,
  hint,
  onSend,
}: ProposalEditorActionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatters();
  const [hasPressedSend, setHasPressedSend] = useState(false);
  const isLimitReached = sentCount >= LIMITS.proposalsPerProject;
  const isBalanceLow = sendCost !== null && sendCost.balance < sendCost.cost && !submission.isPending;
  const isDisabled = hint !== null || !isProjectAvailable || isLimitReached;

  function getError(): string | null {
    if (submission.errorMessage !== null) return submission.errorMessage;
    if (!isProjectAvailable && hint === null) return t('proposalEditor.projectGone');
    if (isLimitReached) return formatErrorCode('limit');
    return isBalanceLow && hasPressedSend ? formatErrorCode('insufficient-points') : null;
  }

  function pressSend(): void {
    setHasPressedSend(true);
    submission.clearError();
    if (isBalanceLow) playErrorHaptic();
    else onSend();
  }

  const needsPoints = !isDisabled && (isBalanceLow || submission.errorCode === 'insufficient-points');
  return (
    <ActionBar
      hint={hint ?? (isBalanceLow ? t('proposalEditor.lowBalance', { ...sendCost }) : null)}
      error={getError()}
      messageAction={
        needsPoints
          ? { label: t('proposalEditor.openWallet'), onPress: () => router.push('/rep/points') }
          : undefined
      }
    >
      <Button
        icon="paper-plane-outline"
        label={t('proposalEditor.send')}
        isLoading={submission.isPending || (sendCost === null && !isDisabled)}
        isDisabled={isDisabled}
        onPress={pressSend}
      />
    </ActionBar>
  );
}
