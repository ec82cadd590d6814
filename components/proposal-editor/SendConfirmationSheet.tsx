import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttachmentImage } from '@/components/attachments/AttachmentImage';
import { ProposalThumbnail } from '@/components/proposals/ProposalThumbnail';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { MetaItem } from '@/components/ui/MetaItem';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import type { Attachment } from '@/domain/attachment';
import { LIMITS } from '@/domain/limits';
import { formatKrw, formatNumber } from '@/domain/money';
import { calculateQuote, getMissingTotalReason } from '@/domain/pricing';
import { getRequirement } from '@/domain/project';
import type { ProposalFields } from '@/domain/proposal-form';
import { useQuoteText } from '@/hooks/useQuoteText';
import type { RepProject } from '@/hooks/useRepProject';
import type { SendCost } from '@/hooks/useSendCost';
import { useToday } from '@/hooks/useToday';
import { radius, spacing } from '@/theme/tokens';

const COVER_SIZE = 64;

interface SendConfirmationSheetProps {
  fields: ProposalFields;
  cover: Attachment | undefined;
  project: RepProject;
  sentCount: number;
  sendCost: SendCost;
  /** Why sending must wait. */
  hint: string | null;
  isSending: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** What a rep should know before paying: the cost, the competition, and how many proposals remain. */
export function SendConfirmationSheet({
  fields,
  cover,
  project,
  sentCount,
  sendCost,
  hint,
  isSending,
  onConfirm,
  onClose,
}: SendConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const quoteText = useQuoteText();
  const today = useToday();
  const { category } = fields;
  const requirement = getRequirement(project, category);
  const { orderQuantity, totalAmount } = calculateQuote(fields, requirement);
  const totalLabel = t(fields.deliveryFee === null ? 'quotes.totalWithoutDelivery' : 'quotes.total');
  const proposalCount = project.proposalCountByCategory[category] ?? 0;
  const competitionKey = proposalCount === 0 ? 'noCompetitors' : 'competitors';
  const limit = LIMITS.proposalsPerProject;

  return (
    <BottomSheet
      isVisible
      title={t('proposalEditor.confirm.title')}
      onClose={onClose}
      footer={
        <>
          {hint !== null && <MetaItem icon="information-circle-outline" label={hint} />}
          <Button
            variant="gradient"
            icon="paper-plane-outline"
            label={t('proposalEditor.confirm.send', { count: sendCost.cost })}
            isLoading={isSending}
            isDisabled={hint !== null}
            onPress={onConfirm}
          />
        </>
      }
    >
      <View style={styles.summary}>
        {cover ? (
          <AttachmentImage attachment={cover} style={styles.cover} />
        ) : (
          <ProposalThumbnail proposal={{ category, imagePaths: [] }} size={COVER_SIZE} />
        )}
        <View style={styles.texts}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {fields.productName}
          </Typography>
          <Typography variant="caption" tone="muted" isTabular>
            {`${quoteText.formatUnitPrice(fields)} · ${quoteText.formatVatBasis(fields.isVatIncluded)}`}
          </Typography>
          {totalAmount !== null && (
            <Typography
              variant="captionStrong"
              tone="primary"
              isTabular
            >{`${totalLabel}: ${formatKrw(totalAmount)}`}</Typography>
          )}
        </View>
      </View>
      {requirement !== null && totalAmount === null && (
        <Notice
          tone="warning"
          title={t('proposalEditor.confirm.notComparable')}
          message={t(`quotes.noTotal.${getMissingTotalReason(requirement, orderQuantity)}`)}
        />
      )}
      {project.acceptedCategories.includes(category) && (
        <Notice tone="warning" message={t('proposalEditor.confirm.accepted')} />
      )}
      {(project.endDate ?? today) < today && (
        <Notice tone="warning" message={t('proposalEditor.confirm.ended')} />
      )}
      <CostSummary sendCost={sendCost} />
      <View style={styles.facts}>
        {project.hasStats && (
          <MetaItem
            icon="people-outline"
            label={t(`proposalEditor.confirm.${competitionKey}`, {
              category: t(`catalog.category.${category}`),
              count: proposalCount,
            })}
          />
        )}
        <MetaItem
          icon="layers-outline"
          label={t(`proposalEditor.confirm.${sentCount + 1 < limit ? 'ordinal' : 'last'}`, {
            number: sentCount + 1,
            limit,
            remaining: limit - sentCount - 1,
          })}
        />
        <MetaItem icon="shield-checkmark-outline" label={t('proposalEditor.confirm.refund')} />
      </View>
    </BottomSheet>
  );
}

function CostSummary({ sendCost }: { sendCost: SendCost }): ReactNode {
  const { t } = useTranslation();
  // The wallet's listener can report the charge before the reply closes the sheet.
  const [balance] = useState(sendCost.balance);
  return (
    <Card variant="muted" style={styles.facts}>
      <KeyValueRow label={t('proposalEditor.confirm.balance')} value={formatNumber(balance)} />
      <KeyValueRow label={t('proposalEditor.confirm.cost')} value={`−${formatNumber(sendCost.cost)}`} />
      <KeyValueRow
        label={t('proposalEditor.confirm.after')}
        value={`${formatNumber(balance - sendCost.cost)} GRAIN`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
  facts: { gap: spacing.sm },
});
