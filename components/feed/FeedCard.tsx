import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImageTouchable } from '@/components/media/ImageTouchable';
import { ProjectCover } from '@/components/projects/ProjectCover';
import { ProjectMeta } from '@/components/projects/ProjectMeta';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PhotoLabel } from '@/components/ui/PhotoLabel';
import { Tag } from '@/components/ui/Tag';
import { Typography } from '@/components/ui/Typography';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Category } from '@/domain/catalog';
import { isInRepRegions } from '@/domain/feed';
import { getRequirement, type Project } from '@/domain/project';
import { getFullImagePath } from '@/domain/storage-paths';
import { useFormatters } from '@/hooks/useFormatters';
import { useProjectText } from '@/hooks/useProjectText';
import { useQuoteText } from '@/hooks/useQuoteText';
import { spacing } from '@/theme/tokens';

interface FeedCardProps {
  project: Project;
  /** How many of the rep's proposals for it are not withdrawn. */
  proposalCount: number;
}

export const FeedCard = memo(function FeedCard({ project, proposalCount }: FeedCardProps): ReactNode {
  const { t } = useTranslation();
  const rep = useCurrentUser();
  const { formatRelativeTime } = useFormatters();
  const { formatQuantity } = useQuoteText();
  const budget = useProjectText().formatBudget(project);
  const [ownCategories, otherCategories] = partition(project.categories, (category) =>
    rep.categories.includes(category),
  );

  function formatCategory(category: Category): string {
    const requirement = getRequirement(project, category);
    const name = t(`catalog.category.${category}`);
    return requirement === null ? name : `${name} · ${formatQuantity(requirement)}`;
  }

  return (
    <ImageTouchable
      imagePath={project.coverPath === null ? null : getFullImagePath(project.coverPath)}
      onPress={() => router.push(`/rep/projects/${project.id}`)}
      style={styles.item}
    >
      <Card variant="photo">
        <View>
          <ProjectCover project={project} style={styles.cover} />
          <View style={styles.badges}>
            {isInRepRegions(project, rep) && <Badge tone="points" label={t('feed.yourRegion')} />}
            {proposalCount > 0 && <Badge label={t('feed.answered', { count: proposalCount })} />}
          </View>
          <PhotoLabel icon="images-outline" label={String(project.mediaCount)} style={styles.mediaCount} />
        </View>
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <Typography variant="heading" numberOfLines={2} style={styles.title}>
              {project.title}
            </Typography>
            <Typography variant="caption" tone="muted">
              {formatRelativeTime(project.publishedAt ?? project.updatedAt)}
            </Typography>
          </View>
          <ProjectMeta project={project} />
          {budget !== null && (
            <Typography variant="bodyStrong" isTabular>
              {budget}
            </Typography>
          )}
          <View style={styles.tags}>
            {ownCategories.map((category) => (
              <Tag key={category} tone="primary" label={formatCategory(category)} />
            ))}
            {otherCategories.map((category) => (
              <Tag key={category} label={t(`catalog.category.${category}`)} />
            ))}
          </View>
        </View>
      </Card>
    </ImageTouchable>
  );
});

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
  cover: { height: 150 },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  mediaCount: { position: 'absolute', right: spacing.md, bottom: 10 },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 14 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
