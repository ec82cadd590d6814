import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { RechargePackage } from '@/domain/marketplace-settings';
import { formatKrw, formatNumber } from '@/domain/money';
import { spacing } from '@/theme/tokens';

interface PackageOptionProps {
  rechargePackage: RechargePackage;
  proposalCost: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PackageOption({
  rechargePackage,
  proposalCost,
  isSelected,
  onPress,
}: PackageOptionProps): ReactNode {
  const { t } = useTranslation();
  const { points, priceKrw } = rechargePackage;

  return (
    <Card isSelected={isSelected} style={styles.card}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={t('wallet.points', { count: points, amount: formatNumber(points) })}
        caption={t('wallet.packages.value', {
          count: Math.floor(points / proposalCost),
          price: formatKrw(Math.round((priceKrw * proposalCost) / points)),
        })}
        leading={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={24}
            tone={isSelected ? 'primary' : 'muted'}
          />
        }
        trailing={
          <Typography variant="heading" tone={isSelected ? 'primary' : 'default'} isTabular>
            {formatKrw(priceKrw)}
          </Typography>
        }
        onPress={onPress}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
