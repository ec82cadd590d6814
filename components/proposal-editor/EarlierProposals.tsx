import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProposalThumbnail } from '@/components/proposals/ProposalThumbnail';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionCard } from '@/components/ui/SectionCard';
import { Typography } from '@/components/ui/Typography';
import type { Category } from '@/domain/catalog';
import { listReusableProposals, searchProposals } from '@/domain/earlier-proposals';
import type { Proposal } from '@/domain/proposal';
import { mergeProposalLists } from '@/domain/sent-proposals';
import { useQuoteText } from '@/hooks/useQuoteText';
import { useSentHistory } from '@/hooks/useSentHistory';
import { spacing } from '@/theme/tokens';

const SUGGESTION_COUNT = 3;
const LIST_HEIGHT_FRACTION = 0.5;
/** By the status of the whole history, without which a search is incomplete. */
const EMPTY_TEXT_KEYS = {
  loading: 'common.loading',
  error: 'errors.unavailable',
  ready: 'proposalEditor.earlier.noMatch',
} as const;

interface EarlierProposalsProps {
  proposals: readonly Proposal[];
  categories: readonly Category[];
  /** Whether to list the likeliest proposals in the form, where one tap chooses one. */
  isInitiallyExpanded: boolean;
  /** Resolves to whether the proposal was used. */
  onSelect: (proposal: Proposal) => Promise<boolean>;
}

export function EarlierProposals({
  proposals,
  categories,
  isInitiallyExpanded,
  onSelect,
}: EarlierProposalsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const reusable = useMemo(() => listReusableProposals(proposals, categories), [proposals, categories]);
  const suggestions = reusable
    .filter(({ category }) => categories.includes(category))
    .slice(0, SUGGESTION_COUNT);
  const title = t('proposalEditor.earlier.title');
  if (reusable.length === 0) return null;

  function selectProposal(proposal: Proposal): void {
    setIsSheetVisible(false);
    void onSelect(proposal).then((isUsed) => {
      if (isUsed) setIsExpanded(false);
    });
  }

  return (
    <>
      {isExpanded && suggestions.length > 0 ? (
        <SectionCard icon="copy-outline" title={title}>
          <View>
            {suggestions.map((proposal) => (
              <EarlierProposalRow key={proposal.id} proposal={proposal} onSelect={selectProposal} />
            ))}
          </View>
          {reusable.length > suggestions.length && (
            <Button
              variant="tinted"
              size="compact"
              label={t('proposalEditor.earlier.showAll')}
              onPress={() => setIsSheetVisible(true)}
            />
          )}
        </SectionCard>
      ) : (
        <Button variant="tinted" icon="copy-outline" label={title} onPress={() => setIsSheetVisible(true)} />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        isScrollable={false}
        title={title}
        caption={t('proposalEditor.earlier.caption')}
        onClose={() => setIsSheetVisible(false)}
      >
        <SearchableProposalList
          recentProposals={proposals}
          categories={categories}
          onSelect={selectProposal}
        />
      </BottomSheet>
    </>
  );
}

type SelectHandler = (proposal: Proposal) => void;

interface SearchableProposalListProps {
  /** Listed until the whole history has loaded. */
  recentProposals: readonly Proposal[];
  categories: readonly Category[];
  onSelect: SelectHandler;
}

function SearchableProposalList({
  recentProposals,
  categories,
  onSelect,
}: SearchableProposalListProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const history = useSentHistory();
  const proposals = useMemo(
    () => listReusableProposals(mergeProposalLists(recentProposals, history.data ?? []), categories),
    [recentProposals, history.data, categories],
  );
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('proposalEditor.earlier.search')} />
      <View style={[styles.list, { height: height * LIST_HEIGHT_FRACTION }]}>
        <FlashList
          data={searchProposals(proposals, query)}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <EarlierProposalRow proposal={item} onSelect={onSelect} />}
          ListEmptyComponent={
            <Typography tone="muted" align="center" style={styles.empty}>
              {t(EMPTY_TEXT_KEYS[history.status])}
            </Typography>
          }
        />
      </View>
    </>
  );
}

function EarlierProposalRow({
  proposal,
  onSelect,
}: {
  proposal: Proposal;
  onSelect: SelectHandler;
}): ReactNode {
  const { formatUnitPrice } = useQuoteText();
  return (
    <ListRow
      leading={<ProposalThumbnail proposal={proposal} />}
      title={proposal.productName}
      caption={`${formatUnitPrice(proposal)} · ${proposal.brand}`}
      maxLines={1}
      onPress={() => onSelect(proposal)}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  empty: { padding: spacing.xxl },
});
