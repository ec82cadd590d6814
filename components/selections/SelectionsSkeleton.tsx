import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RowSkeleton } from '@/components/ui/ContentSkeletons';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radius, spacing } from '@/theme/tokens';

import { FEATURED_HEIGHT } from './MaterialMosaic';

export function SelectionsSkeleton(): ReactNode {
  return (
    <View style={styles.stack}>
      <SkeletonGroup style={styles.stack}>
        <Skeleton height={FEATURED_HEIGHT} borderRadius={radius.xl} />
        <Card style={styles.stack}>
          <Skeleton width="40%" />
          <Skeleton width="56%" height={26} />
          <Skeleton height={10} />
          <Skeleton width="32%" />
        </Card>
      </SkeletonGroup>
      <RowSkeleton count={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
