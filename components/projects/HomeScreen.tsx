import { sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { PhotoCardSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useHomeProjects, type HomeItem } from '@/hooks/useHomeProjects';
import { spacing } from '@/theme/tokens';

import { DraftCard } from './DraftCard';
import { HomeHero } from './HomeHero';
import { ProjectCard } from './ProjectCard';

function renderHomeItem({ item }: { item: HomeItem }): ReactElement {
  // The key keeps a recycled draft card from showing another draft's pending deletion.
  return item.type === 'published' ? (
    <ProjectCard project={item.project} />
  ) : (
    <DraftCard key={item.project.id} item={item} />
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const home = useHomeProjects();
  const items = home.data ?? [];
  const openProjects = items.flatMap(({ type, project }) =>
    type === 'published' && project.status === 'open' ? project : [],
  );
  const draftCount = items.filter(({ type }) => type !== 'published').length;
  const counts = [
    openProjects.length > 0 && t('projects.home.openCount', { count: openProjects.length }),
    draftCount > 0 && t('projects.home.draftCount', { count: draftCount }),
  ];

  return (
    <ScreenFrame
      header={<TabHeader title={t('common.appName')} />}
      banner={<ConnectionBanner loadable={home} />}
    >
      <LoadableList
        loadable={home}
        keyExtractor={({ project }) => project.id}
        getItemType={({ type }) => type}
        renderItem={renderHomeItem}
        ListHeaderComponent={
          <>
            <HomeHero unreadCount={sumBy(openProjects, ({ unreadCount }) => unreadCount)} />
            <SectionHeader
              title={t('projects.home.title')}
              caption={counts.filter(Boolean).join(' · ')}
              style={styles.heading}
            />
          </>
        }
        skeleton={<PhotoCardSkeleton />}
        empty={
          <EmptyState
            icon="home-outline"
            title={t('projects.home.emptyTitle')}
            message={t('projects.home.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.md },
});
