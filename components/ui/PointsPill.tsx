import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { formatNumber } from '@/domain/money';
import { radius, sizes, spacing } from '@/theme/tokens';

interface PointsPillProps {
  balance: number;
  onPress?: () => void;
}

export function PointsPill({ balance, onPress }: PointsPillProps): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const amount = formatNumber(balance);
  const label = t('common.pointBalance', { count: balance, amount });
  const pill = (
    <View style={[styles.pill, { backgroundColor: tints.points }]}>
      <Icon name="leaf" size={16} tone="points" />
      <Typography variant="bodyStrong" tone="points" isTabular>
        {amount}
      </Typography>
    </View>
  );

  if (!onPress)
    return (
      <View accessible aria-label={label}>
        {pill}
      </View>
    );
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
