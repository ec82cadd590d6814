import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { ProposalLikeButton } from '@/components/proposals/ProposalLikeButton';
import { ProposalThumbnail } from '@/components/proposals/ProposalThumbnail';
import { QuoteMark } from '@/components/quotes/QuoteMark';
import { Button } from '@/components/ui/Button';
import { MetaItem } from '@/components/ui/MetaItem';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { Proposal } from '@/domain/proposal';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { radius, sizes, spacing } from '@/theme/tokens';
import { openProposal } from '@/utils/designer-routes';

import { CompareColumns } from './CompareColumns';
import { CompareRow } from './CompareRow';
import { PinnedLine } from './PinnedLine';
import { useCompareRows } from './useCompareRows';

/** The pictures come first and scroll away. The product names come second and stay. */
const STICKY_HEADER_INDICES = [1];

interface CompareTableProps {
  columns: readonly AssessedProposal[];
  /** Shown above the first row. */
  notes: readonly string[];
  /** Why no proposal can be accepted, or `null`. */
  acceptRestriction: string | null;
  onAccept: (proposalId: string) => void;
}

function ProductPicture({ assessed }: { assessed: AssessedProposal }): ReactNode {
  const { colors } = useTheme();
  const { proposal } = assessed;
  return (
    <View>
      <ImageTouchable
        aria-hidden
        imagePath={proposal.imagePaths[0] ?? null}
        onPress={() => openProposal(proposal)}
      >
        <ProposalThumbnail proposal={proposal} style={styles.picture} />
      </ImageTouchable>
      <View style={styles.like}>
        <View style={[styles.likeBackground, { backgroundColor: colors.surface }]} />
        <ProposalLikeButton proposal={proposal} />
      </View>
      <View style={styles.brandMark}>
        <QuoteMark assessed={assessed} mark="preferredBrand" />
      </View>
    </View>
  );
}

function ProductName({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('compare.openProposal', { brand: proposal.brand, product: proposal.productName })}
      onPress={() => openProposal(proposal)}
      style={styles.name}
    >
      <Typography variant="caption" tone="muted" numberOfLines={1}>
        {proposal.brand}
      </Typography>
      <Typography variant="label" numberOfLines={3}>
        {proposal.productName}
      </Typography>
    </Touchable>
  );
}

/** Scrolls both ways. The product names, the row labels and the Accept buttons stay in view. */
export function CompareTable({ columns, notes, acceptRestriction, onAccept }: CompareTableProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rows = useCompareRows(columns);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => {
    scrollOffset.set(event.contentOffset.x);
  });

  function renderAcceptButton({ proposal }: AssessedProposal): ReactNode {
    const isAccepted = proposal.status === 'accepted';
    return (
      <Button
        size="compact"
        variant={isAccepted ? 'solid' : 'tinted'}
        icon={isAccepted ? 'checkmark' : undefined}
        label={t(isAccepted ? 'compare.accepted' : 'proposals.accept.action')}
        accessibilityLabel={
          isAccepted ? undefined : t('proposals.accept.namedAction', { product: proposal.productName })
        }
        isDisabled={!isAccepted && acceptRestriction !== null}
        onPress={() => (isAccepted ? openProposal(proposal) : onAccept(proposal.id))}
      />
    );
  }

  return (
    <Animated.ScrollView
      testID="compare-table"
      horizontal
      bounces={false}
      onScroll={handleScroll}
      scrollEventThrottle={16}
    >
      <View>
        <ScrollView directionalLockEnabled stickyHeaderIndices={STICKY_HEADER_INDICES} style={styles.body}>
          <CompareColumns
            columns={columns}
            renderCell={(assessed) => <ProductPicture assessed={assessed} />}
            style={styles.pictures}
          />
          <View style={[styles.names, { backgroundColor: colors.surface, borderColor: colors.border }]}>
            <CompareColumns
              columns={columns}
              renderCell={({ proposal }) => <ProductName proposal={proposal} />}
            />
          </View>
          {notes.map((note) => (
            <PinnedLine key={note} scrollOffset={scrollOffset} style={styles.note}>
              <MetaItem icon="information-circle-outline" label={note} />
            </PinnedLine>
          ))}
          {rows.map((row) => (
            <CompareRow key={row.label} row={row} columns={columns} scrollOffset={scrollOffset} />
          ))}
        </ScrollView>
        <View style={[styles.actions, { borderColor: colors.border }]}>
          {acceptRestriction !== null && (
            <PinnedLine scrollOffset={scrollOffset}>
              <MetaItem icon="information-circle-outline" label={acceptRestriction} />
            </PinnedLine>
          )}
          <CompareColumns columns={columns} renderCell={renderAcceptButton} />
        </View>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  pictures: { paddingTop: spacing.md },
  picture: { width: '100%', height: 92, borderRadius: radius.md },
  like: { position: 'absolute', top: 0, right: 0 },
  likeBackground: { position: 'absolute', inset: 6, borderRadius: radius.pill },
  brandMark: { position: 'absolute', left: 6, right: 6, bottom: 6, pointerEvents: 'none' },
  names: { paddingVertical: 6, borderBottomWidth: 1 },
  name: { minHeight: sizes.touchTarget, paddingTop: 2 },
  note: { paddingTop: 10 },
  actions: { gap: spacing.sm, marginTop: -1, paddingVertical: spacing.md, borderTopWidth: 1 },
});
