import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Divider } from '@/components/ui/Divider';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { formatKrw } from '@/domain/money';
import type { Project } from '@/domain/project';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { useAcceptProposal } from '@/hooks/useAcceptProposal';
import { useAcceptRestriction } from '@/hooks/useAcceptRestriction';
import { useProjectProposals } from '@/hooks/useProjectProposals';
import { useQuoteText } from '@/hooks/useQuoteText';
import type { RequestAnother } from '@/hooks/useRequestAnother';
import { spacing } from '@/theme/tokens';

import { ProposalThumbnail } from './ProposalThumbnail';

interface AcceptSheetProps {
  project: Project;
  assessed: AssessedProposal;
  onClose: () => void;
  /** Offered in place of replacing the category's accepted proposal. */
  requestAnother: RequestAnother;
}

function AcceptSummary({ assessed: { proposal, quote } }: { assessed: AssessedProposal }): ReactNode {
  const { t } = useTranslation();
  const { formatUnitPrice, formatVatBasis } = useQuoteText();
  return (
    <Card variant="muted" style={styles.summary}>
      <ListRow
        leading={<ProposalThumbnail proposal={proposal} />}
        title={proposal.productName}
        caption={`${proposal.brand} · ${formatUnitPrice(proposal)}, ${formatVatBasis(proposal.isVatIncluded)}`}
      />
      {quote.totalAmount !== null && (
        <View style={styles.total}>
          <Divider />
          <KeyValueRow
            isTotal
            label={t(proposal.deliveryFee === null ? 'quotes.totalWithoutDelivery' : 'quotes.total')}
            value={formatKrw(quote.totalAmount)}
          />
        </View>
      )}
    </Card>
  );
}

/** Confirms an acceptance with its option and what it replaces, or changes the option of an accepted proposal. */
export function AcceptSheet({ project, assessed, onClose, requestAnother }: AcceptSheetProps): ReactNode {
  const { t } = useTranslation();
  const { proposal } = assessed;
  const [isOptionChange] = useState(proposal.status === 'accepted');
  const [acceptedOption, setAcceptedOption] = useState(proposal.acceptedOption);
  const restriction = useAcceptRestriction(project);
  const accept = useAcceptProposal(proposal, onClose);
  const replacedProposal = useProjectProposals(project.id).data?.find(
    ({ id, category, status }) =>
      id !== proposal.id && category === proposal.category && status === 'accepted',
  );
  const acceptLabel = t(
    replacedProposal ? 'proposals.accept.confirmReplacement' : 'proposals.accept.confirm',
  );

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      title={t(isOptionChange ? 'proposals.accept.changeOption' : 'proposals.accept.title')}
      caption={isOptionChange ? undefined : t('proposals.accept.caption')}
      footer={
        <>
          {restriction !== null && <Notice tone="warning" message={restriction} />}
          {restriction === null && accept.errorMessage !== null && (
            <Notice tone="danger" message={accept.errorMessage} />
          )}
          <Button
            icon="checkmark"
            label={isOptionChange ? t('proposals.accept.saveOption') : acceptLabel}
            isLoading={accept.isPending}
            isDisabled={restriction !== null}
            onPress={() => accept.run({ acceptedOption, replacedProposalId: replacedProposal?.id ?? null })}
          />
          {replacedProposal && (
            <Button
              variant="text"
              label={t('proposals.requestAnother.needBoth')}
              isDisabled={!requestAnother.isReady || accept.isPending}
              onPress={() => {
                onClose();
                requestAnother.run(proposal.category);
              }}
            />
          )}
        </>
      }
    >
      {replacedProposal && (
        <Notice
          tone="warning"
          icon="swap-horizontal-outline"
          title={t('proposals.accept.replacementTitle', { product: replacedProposal.productName })}
          message={t('proposals.accept.replacementMessage')}
        />
      )}
      {assessed.isExpired && !isOptionChange && (
        <Notice tone="warning" message={t('proposals.accept.expired')} />
      )}
      <AcceptSummary assessed={assessed} />
      {proposal.options.length > 0 && (
        <View style={styles.options}>
          <Typography variant="label">{t('proposals.accept.option')}</Typography>
          <ChipGroup role="radiogroup">
            {[...proposal.options, null].map((option) => (
              <Chip
                key={option ?? ''}
                role="radio"
                label={option ?? t('proposals.accept.noOption')}
                isSelected={option === acceptedOption}
                onPress={() => setAcceptedOption(option)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.sm },
  total: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  options: { gap: spacing.xs },
});
