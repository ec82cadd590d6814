import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import type { Category } from '@/domain/catalog';
import type { RepProject } from '@/hooks/useRepProject';

/** How many proposals a category has, and whether the designer has already accepted one. */
export function CategoryCompetition({
  project,
  category,
}: {
  project: RepProject;
  category: Category;
}): ReactNode {
  const { t } = useTranslation();
  if (!project.hasStats) return null;
  const count = project.proposalCountByCategory[category] ?? 0;

  return (
    <View style={styles.column}>
      <Typography variant="captionStrong" tone={count === 0 ? 'primary' : 'muted'}>
        {count === 0 ? t('feed.project.noProposals') : t('myProposals.proposalCount', { count })}
      </Typography>
      {project.acceptedCategories.includes(category) && (
        <Badge tone="warning" label={t('feed.project.alreadyAccepted')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: 2 },
});
