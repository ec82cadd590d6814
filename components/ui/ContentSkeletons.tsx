import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme/tokens';

interface ListSkeletonProps {
  count?: number;
}

function TextLines(): ReactNode {
  return (
    <View style={styles.lines}>
      <Skeleton width="68%" height={16} />
      <Skeleton width="44%" />
    </View>
  );
}

function RowCard({ thumbnailSize }: { thumbnailSize: number }): ReactNode {
  return (
    <Card style={styles.row}>
      <Skeleton width={thumbnailSize} height={thumbnailSize} borderRadius={radius.md} />
      <TextLines />
    </Card>
  );
}

export function PhotoCardSkeleton({ count = 2 }: ListSkeletonProps): ReactNode {
  return (
    <SkeletonGroup style={styles.list}>
      {range(count).map((index) => (
        <Card key={index} variant="photo">
          <Skeleton height={148} borderRadius={0} />
          <View style={styles.section}>
            <TextLines />
            <Skeleton width="52%" height={26} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function RowSkeleton({
  count = 5,
  thumbnailSize = 48,
}: ListSkeletonProps & { thumbnailSize?: number }): ReactNode {
  return (
    <SkeletonGroup style={styles.list}>
      {range(count).map((index) => (
        <RowCard key={index} thumbnailSize={thumbnailSize} />
      ))}
    </SkeletonGroup>
  );
}

export function GridSkeleton({ count = 6 }: ListSkeletonProps): ReactNode {
  return (
    <SkeletonGroup style={styles.grid}>
      {range(count).map((index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={168} borderRadius={radius.lg} />
          <TextLines />
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** Full width, for use in a `DetailFrame`. The other skeletons need a padded parent. */
export function DetailSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Skeleton height={260} borderRadius={0} />
      <View style={styles.section}>
        <Skeleton width="72%" height={26} />
        <Skeleton width="48%" />
        <Skeleton height={46} borderRadius={radius.md} />
        <RowCard thumbnailSize={84} />
        <RowCard thumbnailSize={84} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  lines: { flexGrow: 1, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  section: { gap: spacing.lg, padding: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.lg },
  cell: { width: '48%', gap: spacing.sm },
});
