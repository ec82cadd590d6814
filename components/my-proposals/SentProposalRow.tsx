import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { ProposalStatusBadge } from '@/components/proposals/ProposalStatusBadge';
import { ProposalThumbnail } from '@/components/proposals/ProposalThumbnail';
import { Typography } from '@/components/ui/Typography';
import type { Proposal } from '@/domain/proposal';
import { useQuoteText } from '@/hooks/useQuoteText';
import { spacing } from '@/theme/tokens';

/** A rep's own proposal with its badge, for use inside a card. */
export const SentProposalRow = memo(function SentProposalRow({
  proposal,
}: {
  proposal: Proposal;
}): ReactNode {
  const { formatUnitPrice } = useQuoteText();
  return (
    <ImageTouchable
      imagePath={proposal.imagePaths[0] ?? null}
      onPress={() => router.push(`/rep/proposals/${proposal.id}`)}
      style={styles.row}
    >
      <ProposalThumbnail proposal={proposal} size={52} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {proposal.productName}
        </Typography>
        <Typography variant="caption" tone="muted" isTabular>
          {formatUnitPrice(proposal)}
        </Typography>
      </View>
      <View>
        <ProposalStatusBadge proposal={proposal} />
      </View>
    </ImageTouchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
