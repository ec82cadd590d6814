import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import type { Project } from '@/domain/project';
import { spacing } from '@/theme/tokens';

import { ProjectMeta } from './ProjectMeta';
import { ProjectStatusBadge } from './ProjectStatusBadge';

/** The top of the designer's Project Detail: title, status, area and budget, and what the status rules out. */
export function ProjectSummary({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { status } = project;
  return (
    <View style={styles.summary}>
      <View style={styles.titleLine}>
        <Typography variant="title" role="heading" style={styles.title}>
          {project.title || t('projects.untitled')}
        </Typography>
        <View style={styles.badge}>
          <ProjectStatusBadge status={status} />
        </View>
      </View>
      <ProjectMeta project={project} items={['area', 'budget']} />
      {status !== 'open' && (
        <Notice tone="neutral" message={t(`projects.statusNotice.${status}`)} style={styles.notice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  badge: { paddingTop: 3 },
  notice: { marginTop: spacing.sm },
});
