import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme/tokens';

const COLUMN_COUNT = 2;
const ROW_COUNT = 6;

export function CompareSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.table}>
      {range(COLUMN_COUNT).map((columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          <Skeleton height={92} borderRadius={radius.md} />
          {range(ROW_COUNT).map((rowIndex) => (
            <View key={rowIndex} style={styles.cell}>
              <Skeleton width="48%" />
              <Skeleton width="80%" height={16} />
            </View>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  column: { flex: 1, gap: spacing.xxl },
  cell: { gap: spacing.sm },
});
