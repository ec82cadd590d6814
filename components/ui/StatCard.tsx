import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing, type Tone } from '@/theme/tokens';

interface StatCardProps {
  icon: IconName;
  value: string;
  label: string;
  tone?: Tone;
  isSelected?: boolean;
  onPress?: () => void;
}

/** Shares a row equally with its siblings. */
export function StatCard({
  icon,
  value,
  label,
  tone = 'neutral',
  isSelected,
  onPress,
}: StatCardProps): ReactNode {
  return (
    <Card
      onPress={onPress}
      isSelected={isSelected}
      accessibilityLabel={`${label} ${value}`}
      style={styles.card}
    >
      <Icon name={icon} tone={tone} />
      <Typography variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Typography>
      <Typography variant="caption" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2, padding: spacing.md, paddingRight: spacing.xs },
});
