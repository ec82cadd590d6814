import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type LabeledAction } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SwatchFan } from '@/components/ui/SwatchFan';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { Category } from '@/domain/catalog';
import { spacing, type Tone } from '@/theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: LabeledAction & { icon?: IconName };
  secondaryAction?: LabeledAction;
  tone?: Tone;
  /** The materials in the picture. */
  categories?: readonly Category[];
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  tone = 'primary',
  categories = ['flooring', 'tile', 'stone'],
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <SwatchFan categories={categories} />
      <View style={[styles.iconOutline, { backgroundColor: colors.background }]}>
        <IconTile icon={icon} tone={tone} size={48} />
      </View>
      <Typography variant="heading" role="heading" align="center">
        {title}
      </Typography>
      {message ? (
        <Typography tone="muted" align="center">
          {message}
        </Typography>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  iconOutline: { marginTop: -52, marginBottom: spacing.xs, padding: spacing.xs, borderRadius: 20 },
  action: { marginTop: spacing.md },
});
