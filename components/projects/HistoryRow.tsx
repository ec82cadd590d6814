import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { Card } from '@/components/ui/Card';
import { MetaItem } from '@/components/ui/MetaItem';
import { Typography } from '@/components/ui/Typography';
import type { ProjectWithStats } from '@/domain/project';
import { getFullImagePath } from '@/domain/storage-paths';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing } from '@/theme/tokens';
import { openProject } from '@/utils/designer-routes';

import { ProjectCover } from './ProjectCover';
import { ProjectStatusBadge } from './ProjectStatusBadge';

export const HISTORY_COVER_SIZE = 88;

const DATE_TEXT_KEYS = {
  draft: 'history.publishedOn',
  open: 'history.publishedOn',
  completed: 'history.completedOn',
  cancelled: 'history.cancelledOn',
} as const;

export const HistoryRow = memo(function HistoryRow({ project }: { project: ProjectWithStats }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, acceptedCategories, categories, proposalCount } = project;
  const date = formatDate(project.closedAt ?? project.publishedAt ?? project.updatedAt);

  return (
    <Card style={styles.card}>
      <ImageTouchable
        imagePath={project.coverPath === null ? null : getFullImagePath(project.coverPath)}
        onPress={() => openProject(project.id)}
        style={styles.content}
      >
        <ProjectCover project={project} style={styles.cover} />
        <View style={styles.texts}>
          <View style={styles.statusLine}>
            <Typography variant="caption" tone="muted" style={styles.date}>
              {t(DATE_TEXT_KEYS[status], { date })}
            </Typography>
            <ProjectStatusBadge status={status} />
          </View>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {project.title}
          </Typography>
          <MetaItem
            icon="document-text-outline"
            label={t('projects.proposalCount', { count: proposalCount })}
          />
          <MetaItem
            icon="checkmark-circle-outline"
            tone={acceptedCategories.length === 0 ? 'muted' : 'primary'}
            label={t('history.acceptedCount', {
              accepted: acceptedCategories.length,
              total: categories.length,
            })}
          />
        </View>
      </ImageTouchable>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, padding: 0 },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  cover: { width: HISTORY_COVER_SIZE, height: HISTORY_COVER_SIZE, borderRadius: radius.md },
  texts: { flex: 1, gap: 2 },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
});
