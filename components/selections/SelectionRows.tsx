import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { ProposalThumbnail } from '@/components/proposals/ProposalThumbnail';
import { CategorySwatch } from '@/components/ui/CategorySwatch';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { formatKrw } from '@/domain/money';
import type { AssessedProposal } from '@/domain/quote-comparison';
import type { OpenCategory } from '@/domain/selections';
import { useQuoteText } from '@/hooks/useQuoteText';
import { radius, spacing } from '@/theme/tokens';
import { openProposal } from '@/utils/designer-routes';

const THUMBNAIL_SIZE = 44;

function joinParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function AcceptedRow({ item }: { item: AssessedProposal }): ReactNode {
  const { t } = useTranslation();
  const { formatQuotedFor } = useQuoteText();
  const { proposal, requirement, quote } = item;
  const warning = joinParts([
    item.isExpired && t('quotes.marks.expired'),
    item.isAfterProjectEnd && t('quotes.marks.afterProjectEnd'),
    formatQuotedFor(proposal.quotedRequirement, requirement),
  ]);

  return (
    <ImageTouchable
      imagePath={proposal.imagePaths[0] ?? null}
      onPress={() => openProposal(proposal)}
      style={styles.row}
    >
      <ProposalThumbnail proposal={proposal} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Typography variant="caption" tone="muted" numberOfLines={1}>
          {joinParts([t(`catalog.category.${proposal.category}`), requirement?.location])}
        </Typography>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {proposal.productName}
        </Typography>
        {proposal.acceptedOption !== null && (
          <Typography variant="caption" tone="primary" numberOfLines={1}>
            {proposal.acceptedOption}
          </Typography>
        )}
        {warning !== '' && (
          <Typography variant="caption" tone="warning">
            {warning}
          </Typography>
        )}
      </View>
      <Typography
        variant="label"
        tone={quote.totalAmount === null ? 'warning' : 'default'}
        align="right"
        isTabular
        style={styles.amount}
      >
        {quote.totalAmount === null ? t('selections.notPriced') : formatKrw(quote.totalAmount)}
      </Typography>
    </ImageTouchable>
  );
}

interface OpenCategoryRowProps extends OpenCategory {
  location: string | undefined;
  isProjectOpen: boolean;
  onPress: () => void;
}

/** It leads to the category's proposals when there are any. */
export function OpenCategoryRow({
  category,
  proposalCount,
  location,
  isProjectOpen,
  onPress,
}: OpenCategoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasProposals = proposalCount > 0;
  const openStatus = hasProposals
    ? t('selections.proposalCount', { count: proposalCount })
    : t('selections.noProposals');

  const content = (
    <>
      <View style={[styles.placeholder, { borderColor: colors.borderStrong }]}>
        <CategorySwatch category={category} size={20} />
      </View>
      <View style={styles.texts}>
        <Typography variant="caption" tone="muted" numberOfLines={1}>
          {joinParts([t(`catalog.category.${category}`), location])}
        </Typography>
        <Typography variant="bodyStrong" tone={hasProposals && isProjectOpen ? 'primary' : 'muted'}>
          {isProjectOpen ? openStatus : t('selections.notChosen')}
        </Typography>
      </View>
    </>
  );

  if (!hasProposals) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  texts: { flex: 1 },
  amount: { maxWidth: '45%' },
  placeholder: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.sm,
  },
});
