import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing, type ForegroundTone } from '@/theme/tokens';

interface MetaItemProps {
  icon: IconName;
  label: string;
  tone?: ForegroundTone;
  numberOfLines?: number;
}

export function MetaItem({ icon, label, tone = 'muted', numberOfLines }: MetaItemProps): ReactNode {
  return (
    <View style={styles.item}>
      <Icon name={icon} size={15} tone={tone} />
      <Typography variant="caption" tone={tone} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
