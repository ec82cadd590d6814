import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CategorySwatchStack } from '@/components/ui/CategorySwatchStack';
import { Typography } from '@/components/ui/Typography';
import type { ProjectWithStats } from '@/domain/project';
import { getFullImagePath } from '@/domain/storage-paths';
import { spacing } from '@/theme/tokens';
import { openProject } from '@/utils/designer-routes';

import { ProjectCover } from './ProjectCover';
import { ProjectMeta } from './ProjectMeta';
import { ProjectStatusBadge } from './ProjectStatusBadge';

export const ProjectCard = memo(function ProjectCard({ project }: { project: ProjectWithStats }): ReactNode {
  const { t } = useTranslation();
  const { coverPath, proposalCount, unreadCount } = project;

  return (
    <Card variant="photo" style={styles.card}>
      <ImageTouchable
        imagePath={coverPath === null ? null : getFullImagePath(coverPath)}
        onPress={() => openProject(project.id)}
      >
        <ProjectCover project={project} style={styles.cover} />
        <View style={styles.body}>
          <Typography variant="heading" numberOfLines={2}>
            {project.title}
          </Typography>
          <ProjectMeta project={project} />
          <View style={styles.counts}>
            <CategorySwatchStack categories={project.categories} />
            <Typography
              variant="label"
              tone={proposalCount === 0 ? 'muted' : 'default'}
              style={styles.proposalCount}
            >
              {proposalCount === 0
                ? t('projects.noProposals')
                : t('projects.proposalCount', { count: proposalCount })}
            </Typography>
            {unreadCount > 0 && (
              <Badge tone="info" label={t('projects.unreadCount', { count: unreadCount })} />
            )}
          </View>
        </View>
        <View style={styles.status}>
          <ProjectStatusBadge status={project.status} />
        </View>
      </ImageTouchable>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { marginBottom: 14 },
  cover: { height: 148 },
  status: { position: 'absolute', top: spacing.md, left: spacing.md },
  body: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  counts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  proposalCount: { flex: 1 },
});
