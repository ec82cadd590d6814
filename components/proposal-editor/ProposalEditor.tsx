import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInputInstance } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DraftScrollView } from '@/components/form/DraftScrollView';
import { BalancePill } from '@/components/layout/BalancePill';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { CATEGORIES } from '@/domain/catalog';
import { isBlankDraft } from '@/domain/draft';
import type { Proposal } from '@/domain/proposal';
import type { ProposalFields } from '@/domain/proposal-form';
import { useAttachmentEditor } from '@/hooks/useAttachmentEditor';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useDraftState } from '@/hooks/useDraftState';
import { useInitialProposalDraft } from '@/hooks/useInitialDraft';
import { useProposalForm } from '@/hooks/useProposalForm';
import { useProposalReuse } from '@/hooks/useProposalReuse';
import { useProposalSubmission } from '@/hooks/useProposalSubmission';
import type { RepProject } from '@/hooks/useRepProject';
import { useSendCost } from '@/hooks/useSendCost';
import { useSubmitHint } from '@/hooks/useSubmitHint';

import { DeliverySection } from './DeliverySection';
import { EarlierProposals } from './EarlierProposals';
import { PriceSection } from './PriceSection';
import { ImagesSection, MessageSection, ProductSection } from './ProposalSections';
import { ProposalEditorActions } from './ProposalEditorActions';
import { QuotePreview } from './QuotePreview';
import { SendConfirmationSheet } from './SendConfirmationSheet';

interface ProposalEditorProps {
  projectId: string;
  /** The project as last seen, or `null` for a draft whose project was already gone. */
  project: RepProject | null;
  isProjectAvailable: boolean;
  sentProposals: readonly Proposal[];
  onForked: (forkId: string) => void;
}

export function ProposalEditor({
  projectId,
  project,
  isProjectAvailable,
  sentProposals,
  onForked,
}: ProposalEditorProps): ReactNode {
  const { t } = useTranslation();
  const categories = project?.categories ?? CATEGORIES;
  const draft = useInitialProposalDraft(projectId, categories);
  const form = useProposalForm(draft, categories);
  const attachments = useAttachmentEditor(draft);
  const reuseProposal = useProposalReuse(draft.id, form, categories);
  const { discard, fork } = useDraftActions(draft, onForked);
  const [confirmedFields, setConfirmedFields] = useState<ProposalFields | null>(null);
  const submission = useProposalSubmission(draft, sentProposals, () => setConfirmedFields(null));
  const sendCost = useSendCost(projectId);
  const hint = useSubmitHint(attachments, t('proposalEditor.offlineHint'));
  const priceInputRef = useRef<TextInputInstance>(null);
  const sentCount = sentProposals.filter(
    (proposal) => proposal.projectId === projectId && proposal.id !== draft.id,
  ).length;

  function reviewProposal(): void {
    Keyboard.dismiss();
    const areAttachmentsReady = attachments.validate();
    void form.handleSubmit((fields) => {
      if (areAttachmentsReady) setConfirmedFields(fields);
    })();
  }

  async function startFromProposal(earlier: Proposal): Promise<boolean> {
    const isReused = await reuseProposal(earlier);
    if (isReused) requestAnimationFrame(() => priceInputRef.current?.focus());
    return isReused;
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('proposalEditor.title')}
          caption={project?.title}
          right={<BalancePill onPress={() => router.push('/rep/recharge')} />}
        />
      }
      banner={<ConnectionBanner />}
      footer={
        <ProposalEditorActions
          submission={submission}
          fork={fork}
          sendCost={sendCost}
          sentCount={sentCount}
          isProjectAvailable={isProjectAvailable}
          hint={hint}
          onSend={reviewProposal}
        />
      }
    >
      <DraftScrollView control={form.control} isLocked={submission.isPending}>
        <EarlierProposals
          proposals={sentProposals}
          categories={categories}
          isInitiallyExpanded={isBlankDraft(draft)}
          onSelect={startFromProposal}
        />
        <ProductSection control={form.control} project={project} categories={categories} />
        <ImagesSection editor={attachments} />
        <PriceSection control={form.control} priceInputRef={priceInputRef} />
        <QuotePreview control={form.control} project={project} />
        <DeliverySection control={form.control} project={project} />
        <MessageSection control={form.control} />
        <DiscardButton draftId={draft.id} onPress={() => discard.run()} />
      </DraftScrollView>
      {confirmedFields && project && sendCost && (
        <SendConfirmationSheet
          fields={confirmedFields}
          cover={attachments.attachments[0]}
          project={project}
          sentCount={sentCount}
          sendCost={sendCost}
          hint={hint}
          isSending={submission.isPending}
          onConfirm={() => submission.run(confirmedFields, sendCost.cost, project.designerId)}
          onClose={() => setConfirmedFields(null)}
        />
      )}
    </ScreenFrame>
  );
}

function DiscardButton({ draftId, onPress }: { draftId: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const isEdited = useDraftState(({ draftsById }) => (draftsById[draftId]?.editedAt ?? null) !== null);
  return (
    isEdited && (
      <Button
        variant="textMuted"
        icon="trash-outline"
        label={t('proposalEditor.discard.action')}
        onPress={onPress}
      />
    )
  );
}
