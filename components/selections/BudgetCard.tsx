import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { MetaItem } from '@/components/ui/MetaItem';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { formatKrw } from '@/domain/money';
import type { Selections } from '@/domain/selections';
import { spacing } from '@/theme/tokens';

function formatRemainder(t: TFunction, { remainingAmount, isOverBudget }: Selections): string {
  if (remainingAmount === null) return isOverBudget ? t('selections.overBudget') : '';
  const amount = formatKrw(Math.abs(remainingAmount));
  return t(isOverBudget ? 'selections.excess' : 'selections.remaining', { amount });
}

/** The running total against the budget, with one segment of the bar per item. */
export function BudgetCard({ selections }: { selections: Selections }): ReactNode {
  const { t } = useTranslation();
  const { items, openCategories, totalAmount, budgetAmount, unpricedCount, unstatedFeeCount, isOverBudget } =
    selections;
  const barAmount = Math.max(budgetAmount ?? 0, totalAmount ?? 0, 1);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={styles.total}>
          <Typography variant="caption" tone="muted">
            {t('selections.acceptedTotal')}
          </Typography>
          <Typography variant="title" isTabular>
            {totalAmount === null ? t('selections.notPriced') : formatKrw(totalAmount)}
          </Typography>
        </View>
        <Badge
          tone={items.length === 0 ? 'neutral' : 'primary'}
          label={t('selections.progress', {
            chosenCount: items.length,
            categoryCount: items.length + openCategories.length,
          })}
          style={styles.badge}
        />
      </View>
      {budgetAmount === null ? (
        <MetaItem icon="cash-outline" label={t('selections.noBudget')} />
      ) : (
        <>
          <ProgressBar
            label={t('selections.budgetUsed')}
            tone={isOverBudget ? 'danger' : 'primary'}
            value={items.map(({ quote }) => (quote.totalAmount ?? 0) / barAmount)}
          />
          <View style={styles.line}>
            <Typography
              variant={isOverBudget ? 'captionStrong' : 'caption'}
              tone={isOverBudget ? 'danger' : 'muted'}
              isTabular
            >
              {formatRemainder(t, selections)}
            </Typography>
            <Typography variant="caption" tone="muted" isTabular>
              {t('selections.budget', { amount: formatKrw(budgetAmount) })}
            </Typography>
          </View>
        </>
      )}
      {unstatedFeeCount > 0 && (
        <MetaItem icon="cube-outline" label={t('selections.unstatedFee', { count: unstatedFeeCount })} />
      )}
      {unpricedCount > 0 && (
        <Notice
          tone="warning"
          title={t('selections.unpriced', { count: unpricedCount })}
          message={t('selections.unpricedHint')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  total: { flexShrink: 1 },
  badge: { alignSelf: 'center' },
});
