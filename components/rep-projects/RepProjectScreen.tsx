import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { DetailPlaceholder } from '@/components/data/DetailPlaceholder';
import { DetailFrame } from '@/components/layout/DetailFrame';
import { DetailHeader } from '@/components/layout/DetailHeader';
import { ProjectCarousel } from '@/components/media/ProjectCarousel';
import { SentProposalRow } from '@/components/my-proposals/SentProposalRow';
import { ProjectBrief } from '@/components/projects/ProjectBrief';
import { ProjectMeta } from '@/components/projects/ProjectMeta';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MetaItem } from '@/components/ui/MetaItem';
import { Notice } from '@/components/ui/Notice';
import { SectionCard } from '@/components/ui/SectionCard';
import { Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useRepProject, type RepProject } from '@/hooks/useRepProject';
import { useOngoingProposals } from '@/hooks/useOngoingProposals';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/tokens';

import { AllowanceCard } from './AllowanceCard';
import { CategoryCompetition } from './CategoryCompetition';
import { WriteProposalBar } from './WriteProposalBar';

/** Project Detail for a rep. */
export function RepProjectScreen({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const loadable = useRepProject(projectId);
  const project = loadable.data;

  if (!project)
    return (
      <DetailPlaceholder
        loadable={loadable}
        unavailable={
          <EmptyState
            icon="lock-closed-outline"
            tone="neutral"
            title={t('feed.project.gone.title')}
            message={t('feed.project.gone.message')}
            action={{ label: t('feed.browse'), onPress: () => router.dismissTo('/rep/feed') }}
          />
        }
      />
    );
  return (
    <DetailFrame
      title={project.title}
      banner={<ConnectionBanner loadable={loadable} />}
      footer={<WriteProposalBar projectId={projectId} />}
    >
      {(scrollProps) => (
        <ScrollView {...scrollProps}>
          <RepProjectDetails project={project} />
        </ScrollView>
      )}
    </DetailFrame>
  );
}

function RepProjectDetails({ project }: { project: RepProject }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeTime } = useFormatters();
  const today = useToday();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const proposals = useOngoingProposals().data?.filter(({ projectId }) => projectId === project.id) ?? [];

  return (
    <DetailHeader hero={<ProjectCarousel project={project} />}>
      <View style={styles.titles}>
        <Typography variant="caption" tone="muted">
          {t('feed.project.published', {
            time: formatRelativeTime(project.publishedAt ?? project.updatedAt),
          })}
        </Typography>
        <Typography variant="title" role="heading">
          {project.title}
        </Typography>
        <ProjectMeta project={project} items={['area', 'budget']} />
      </View>
      {project.endDate !== null && project.endDate < today && (
        <Notice
          tone="warning"
          message={t('feed.project.endDatePassed', { date: formatDate(project.endDate) })}
        />
      )}
      <AllowanceCard projectId={project.id} />
      {proposals.length > 0 && (
        <SectionCard icon="paper-plane-outline" title={t('feed.project.ownProposals')}>
          {proposals.map((proposal) => (
            <SentProposalRow key={proposal.id} proposal={proposal} />
          ))}
        </SectionCard>
      )}
      <ProjectBrief
        project={project}
        renderCategoryTrailing={(category) => <CategoryCompetition project={project} category={category} />}
      />
      <MetaItem icon="shield-checkmark-outline" label={t('feed.project.privacy')} />
      <Button
        variant="textMuted"
        icon="flag-outline"
        label={t('reports.title.project')}
        onPress={() => setIsReportOpen(true)}
      />
      <ReportSheet
        targetType="project"
        targetId={project.id}
        isVisible={isReportOpen}
        onClose={() => setIsReportOpen(false)}
      />
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
