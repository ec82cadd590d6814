import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { Typography } from '@/components/ui/Typography';
import { formatNumber } from '@/domain/money';
import { useBalance } from '@/hooks/useBalance';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useMarketplaceSettings } from '@/hooks/useMarketplaceSettings';

export function BalanceCard(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data: balance } = useBalance();
  const cost = useMarketplaceSettings().data?.proposalCost;

  function describeBalance(): string {
    if (isOffline) return t('wallet.rechargeOffline');
    if (balance === undefined || cost === undefined) return t('wallet.caption');
    const count = Math.floor(balance / cost);
    return count === 0
      ? t('wallet.proposalCost', { count: cost })
      : t('wallet.enoughFor', { count, amount: formatNumber(count) });
  }

  return (
    <HeroCard>
      <Typography variant="caption" tone="onHeroMuted">
        {t('wallet.balance')}
      </Typography>
      <Typography
        variant="display"
        tone="onHero"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.balance}
      >
        {balance === undefined ? '–' : formatNumber(balance)}
      </Typography>
      <Typography variant="caption" tone="onHeroMuted">
        {describeBalance()}
      </Typography>
      <Button
        variant="onHero"
        size="compact"
        icon="add"
        label={t('wallet.recharge')}
        isDisabled={isOffline}
        onPress={() => router.push('/rep/recharge')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  balance: { fontSize: 44, lineHeight: 48 },
});
