import { countBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { PhotoCardSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCurrentUser } from '@/contexts/SessionContext';
import { isInRepRegions, type FeedFilter } from '@/domain/feed';
import type { Project } from '@/domain/project';
import { useProjectFeed } from '@/hooks/useProjectFeed';
import { useOngoingProposals } from '@/hooks/useOngoingProposals';
import { spacing } from '@/theme/tokens';

import { FeedCard } from './FeedCard';
import { FeedFilters } from './FeedFilters';

const MAX_NAMED_REGION_COUNT = 3;
const NO_FILTER: FeedFilter = { category: null, region: null };

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const rep = useCurrentUser();
  const [chosenFilter, setChosenFilter] = useState(NO_FILTER);
  // The rep may have removed the chosen category from their profile since.
  const filter = {
    ...chosenFilter,
    category: rep.categories.find((category) => category === chosenFilter.category) ?? null,
  };
  const isFiltered = filter.category !== null || filter.region !== null;
  const feed = useProjectFeed(filter);
  const { data: proposals } = useOngoingProposals();
  const proposalCounts = useMemo(
    () =>
      countBy(proposals?.filter(({ status }) => status !== 'withdrawn') ?? [], ({ projectId }) => projectId),
    [proposals],
  );

  function renderSectionHeader(project: Project, index: number): ReactNode {
    const previousProject = feed.data?.[index - 1];
    if (previousProject && isInRepRegions(previousProject, rep) === isInRepRegions(project, rep)) return null;
    if (!isInRepRegions(project, rep))
      return <SectionHeader title={t('feed.otherRegions')} style={styles.sectionHeader} />;
    const regions = filter.region === null ? rep.regions : [filter.region];
    const caption =
      regions.length > MAX_NAMED_REGION_COUNT
        ? t('feed.regionCount', { count: regions.length })
        : regions.map((region) => t(`catalog.region.${region}`)).join(', ');
    return <SectionHeader title={t('feed.ownRegions')} caption={caption} style={styles.sectionHeader} />;
  }

  return (
    <ScreenFrame header={<TabHeader title={t('feed.title')} />} banner={<ConnectionBanner loadable={feed} />}>
      <LoadableList
        testID="feed-list"
        loadable={feed}
        keyExtractor={(project) => project.id}
        renderItem={({ item, index }) => (
          <>
            {renderSectionHeader(item, index)}
            <FeedCard project={item} proposalCount={proposalCounts[item.id] ?? 0} />
          </>
        )}
        ListHeaderComponent={<FeedFilters filter={filter} onChange={setChosenFilter} />}
        ListHeaderComponentStyle={styles.filters}
        onEndReached={feed.loadMore}
        isLoadingMore={feed.isLoadingMore}
        skeleton={<PhotoCardSkeleton />}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('feed.empty.title')}
            message={t('feed.empty.message')}
            action={
              isFiltered
                ? { label: t('feed.empty.clearFilters'), onPress: () => setChosenFilter(NO_FILTER) }
                : { label: t('feed.empty.editProfile'), onPress: () => router.push('/profile') }
            }
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  filters: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  sectionHeader: { marginBottom: spacing.sm },
});
