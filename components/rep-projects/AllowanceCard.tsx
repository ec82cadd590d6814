import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { LIMITS } from '@/domain/limits';
import { formatNumber } from '@/domain/money';
import { useProposalAllowance } from '@/hooks/useProposalAllowance';
import { radius, spacing } from '@/theme/tokens';

const UNKNOWN_VALUE = '–';

/** The cost of a proposal, the rep's balance and the proposals that they have left for the project. */
export function AllowanceCard({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cost, balance, remainingCount } = useProposalAllowance(projectId);

  function formatPoints(count: number | undefined): string {
    return count === undefined ? UNKNOWN_VALUE : t('wallet.points', { count, amount: formatNumber(count) });
  }

  const figures = [
    { label: t('feed.project.cost'), value: formatPoints(cost) },
    { label: t('feed.project.balance'), value: formatPoints(balance) },
    {
      label: t('feed.project.remaining'),
      value:
        remainingCount === undefined
          ? UNKNOWN_VALUE
          : t('feed.project.remainingValue', {
              remaining: remainingCount,
              limit: LIMITS.proposalsPerProject,
            }),
    },
  ];

  return (
    <View style={[styles.card, { backgroundColor: colors.pointsTint }]}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <Typography variant="caption" tone="points" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Typography>
          <Typography variant="bodyStrong" tone="points" align="center" isTabular>
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.lg },
  figure: { flex: 1 },
});
