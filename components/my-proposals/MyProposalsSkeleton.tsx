import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { PROPOSAL_STAGES } from '@/domain/sent-proposals';
import { radius, spacing } from '@/theme/tokens';

const ROW_COUNTS = [3, 2];

export function MyProposalsSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.list}>
      <View style={styles.stats}>
        {PROPOSAL_STAGES.map((stage) => (
          <View key={stage} style={styles.stat}>
            <Skeleton height={98} borderRadius={radius.lg} />
          </View>
        ))}
      </View>
      {ROW_COUNTS.map((rowCount) => (
        <Card key={rowCount} style={styles.list}>
          <Skeleton width="56%" height={20} />
          {range(rowCount).map((index) => (
            <View key={index} style={styles.row}>
              <Skeleton width={52} height={52} borderRadius={radius.md} />
              <Skeleton width="52%" height={16} />
            </View>
          ))}
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  stats: { flexDirection: 'row', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stat: { flex: 1 },
});
