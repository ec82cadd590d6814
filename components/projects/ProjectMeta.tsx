import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MetaItem } from '@/components/ui/MetaItem';
import type { ProjectContent } from '@/domain/project';
import { useProjectText } from '@/hooks/useProjectText';
import { spacing } from '@/theme/tokens';

const ICONS = { area: 'location-outline', schedule: 'calendar-outline', budget: 'cash-outline' } as const;

interface ProjectMetaProps {
  project: Pick<ProjectContent, 'region' | 'areaText' | 'startDate' | 'endDate' | 'budgetMin' | 'budgetMax'>;
  items?: readonly (keyof typeof ICONS)[];
}

/** A wrapping row of the `items` that the project states. */
export function ProjectMeta({ project, items = ['area', 'schedule'] }: ProjectMetaProps): ReactNode {
  const { formatArea, formatSchedule, formatBudget } = useProjectText();
  const labels = {
    area: formatArea(project),
    schedule: formatSchedule(project),
    budget: formatBudget(project),
  };
  const metaItems = items.flatMap((item) => {
    const label = labels[item];
    return label === null ? [] : <MetaItem key={item} icon={ICONS[item]} label={label} numberOfLines={1} />;
  });
  return metaItems.length === 0 ? null : <View style={styles.row}>{metaItems}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
