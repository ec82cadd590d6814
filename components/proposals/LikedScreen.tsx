import { groupBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { Button } from '@/components/ui/Button';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CATEGORIES, type Category } from '@/domain/catalog';
import { canCompareAll, filterProposals } from '@/domain/proposal-filter';
import type { AssessedProposal } from '@/domain/quote-comparison';
import { withData } from '@/hooks/loadable';
import { useLikedProposals } from '@/hooks/useLikedProposals';
import { sizes, spacing } from '@/theme/tokens';
import { openComparison, openProject } from '@/utils/designer-routes';

import { CategoryFilterRow } from './CategoryFilterRow';
import { PROPOSAL_ROW_THUMBNAIL_SIZE, ProposalRow } from './ProposalRow';

interface ProjectHeadingItem {
  type: 'project';
  id: string;
  title: string;
  proposals: AssessedProposal[];
}
type LikedItem = ProjectHeadingItem | { type: 'proposal'; id: string; assessed: AssessedProposal };

function groupByProject(proposals: readonly AssessedProposal[]): LikedItem[] {
  return Object.entries(groupBy(proposals, ({ proposal }) => proposal.projectId)).flatMap(
    ([projectId, group]): LikedItem[] => [
      {
        type: 'project',
        id: projectId,
        title: group[0]?.proposal.projectTitle ?? '',
        proposals: group,
      },
      ...group.map((assessed): LikedItem => ({ type: 'proposal', id: assessed.proposal.id, assessed })),
    ],
  );
}

function ProjectHeading({ item: { id, title, proposals } }: { item: ProjectHeadingItem }): ReactNode {
  const { t } = useTranslation();
  const proposalIds = proposals.map(({ proposal }) => proposal.id);
  return (
    <View style={styles.heading}>
      <Touchable
        aria-label={t('proposals.openProject', { title })}
        onPress={() => openProject(id)}
        style={styles.projectLink}
      >
        <Typography variant="heading" numberOfLines={1} style={styles.projectTitle}>
          {title}
        </Typography>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Touchable>
      {canCompareAll(proposals) && (
        <Button
          variant="text"
          icon="git-compare-outline"
          label={t('compare.selected', { count: proposalIds.length })}
          onPress={() => openComparison(id, proposalIds)}
        />
      )}
    </View>
  );
}

function renderLikedItem({ item }: { item: LikedItem }): ReactElement {
  return item.type === 'project' ? (
    <ProjectHeading item={item} />
  ) : (
    <ProposalRow assessed={item.assessed} showsCategory />
  );
}

export function LikedScreen(): ReactNode {
  const { t } = useTranslation();
  const liked = useLikedProposals();
  const [chosenCategory, setChosenCategory] = useState<Category | null>(null);
  const proposals = liked.data ?? [];
  const categories = CATEGORIES.filter((option) =>
    proposals.some(({ proposal }) => proposal.category === option),
  );
  // Unliking the last proposal of the chosen category returns the list to all categories.
  const category = categories.find((option) => option === chosenCategory) ?? null;
  const items = groupByProject(filterProposals(proposals, { category, isLikedOnly: true }));

  return (
    <ScreenFrame
      header={
        <TabHeader
          title={t('common.tabs.liked')}
          caption={
            proposals.length === 0 ? undefined : t('proposals.liked.caption', { count: proposals.length })
          }
        />
      }
      banner={<ConnectionBanner loadable={liked} />}
    >
      <LoadableList
        loadable={withData(liked, items)}
        keyExtractor={({ type, id }) => `${type}/${id}`}
        getItemType={({ type }) => type}
        renderItem={renderLikedItem}
        ListHeaderComponent={
          <CategoryFilterRow
            categories={categories}
            proposals={proposals}
            value={category}
            onChange={setChosenCategory}
          />
        }
        skeleton={<RowSkeleton thumbnailSize={PROPOSAL_ROW_THUMBNAIL_SIZE} />}
        empty={
          <EmptyState
            icon="heart-outline"
            tone="like"
            title={t('proposals.liked.emptyTitle')}
            message={t('proposals.liked.emptyMessage')}
            action={{
              label: t('projects.gone.action'),
              onPress: () => router.navigate('/designer/projects'),
            }}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  projectLink: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
  projectTitle: { flexShrink: 1 },
});
