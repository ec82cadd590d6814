import { orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { LoadableList } from '@/components/data/LoadableList';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { TabHeader } from '@/components/layout/TabHeader';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ProjectStatus, ProjectWithStats } from '@/domain/project';
import { withData } from '@/hooks/loadable';
import { useDesignerProjects } from '@/hooks/useDesignerProjects';
import { spacing } from '@/theme/tokens';
import { openNewProject } from '@/utils/designer-routes';

import { HISTORY_COVER_SIZE, HistoryRow } from './HistoryRow';

const SEGMENTS = ['ongoing', 'completed'] as const;
type Segment = (typeof SEGMENTS)[number];

const SEGMENT_STATUSES: Record<Segment, ProjectStatus[]> = {
  ongoing: ['open'],
  completed: ['completed', 'cancelled'],
};

function selectProjects(projects: readonly ProjectWithStats[], segment: Segment): ProjectWithStats[] {
  return orderBy(
    projects.filter(({ status }) => SEGMENT_STATUSES[segment].includes(status)),
    [({ closedAt, publishedAt }) => closedAt ?? publishedAt],
    ['desc'],
  );
}

export function DesignerHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const projects = useDesignerProjects();
  const [segment, setSegment] = useState<Segment>('ongoing');

  const options = SEGMENTS.map((value) => {
    const name = t(`history.${value}`);
    return { value, label: projects.data ? `${name} ${selectProjects(projects.data, value).length}` : name };
  });

  return (
    <ScreenFrame
      header={<TabHeader title={t('history.title')} />}
      banner={<ConnectionBanner loadable={projects} />}
    >
      <LoadableList
        loadable={withData(projects, selectProjects(projects.data ?? [], segment))}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow project={item} />}
        ListHeaderComponent={
          <View style={styles.segments}>
            <SegmentedControl options={options} value={segment} onChange={setSegment} />
          </View>
        }
        skeleton={<RowSkeleton count={4} thumbnailSize={HISTORY_COVER_SIZE} />}
        empty={
          segment === 'ongoing' ? (
            <EmptyState
              icon="time-outline"
              title={t('history.emptyOngoing.title')}
              message={t('history.emptyOngoing.message')}
              action={{ label: t('projects.newProject'), icon: 'add', onPress: openNewProject }}
            />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('history.emptyCompleted.title')}
              message={t('history.emptyCompleted.message')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  segments: { marginBottom: spacing.lg },
});
