import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { MarketplaceSettings } from '@/domain/marketplace-settings';
import { formatKrw } from '@/domain/money';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequestRecharge } from '@/hooks/useRequestRecharge';
import { spacing } from '@/theme/tokens';

import { PackageOption } from './PackageOption';
import { RechargeFrame } from './RechargeFrame';

const PROCESS_STEPS = [
  { name: 'request', icon: 'receipt-outline' },
  { name: 'transfer', icon: 'card-outline' },
  { name: 'credit', icon: 'leaf-outline' },
] as const;

interface PackageStepProps {
  settings: MarketplaceSettings;
  /** Shown above the packages. */
  notice: ReactNode;
  onRequested: () => void;
}

export function PackageStep({ settings, notice, onRequested }: PackageStepProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestRecharge = useRequestRecharge(onRequested);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const { rechargePackages, proposalCost, bankAccount } = settings;
  const selectedPackage = rechargePackages.find(({ id }) => id === chosenId) ?? rechargePackages[0];

  if (selectedPackage === undefined || bankAccount === null)
    return (
      <RechargeFrame>
        {notice}
        <EmptyState
          icon="wallet-outline"
          title={t('wallet.packages.emptyTitle')}
          message={t('wallet.packages.emptyMessage')}
        />
      </RechargeFrame>
    );

  return (
    <RechargeFrame
      footer={
        <ActionBar
          hint={isOffline ? t('common.offline.actionDisabled') : null}
          error={requestRecharge.errorMessage}
        >
          <Button
            label={t('wallet.packages.request', { price: formatKrw(selectedPackage.priceKrw) })}
            isDisabled={isOffline}
            isLoading={requestRecharge.isPending}
            onPress={() => requestRecharge.run(selectedPackage.id)}
          />
        </ActionBar>
      }
    >
      {notice}
      <SectionHeader title={t('wallet.packages.title')} />
      <View role="radiogroup" style={styles.packages}>
        {rechargePackages.map((rechargePackage) => (
          <PackageOption
            key={rechargePackage.id}
            rechargePackage={rechargePackage}
            proposalCost={proposalCost}
            isSelected={rechargePackage === selectedPackage}
            onPress={() => setChosenId(rechargePackage.id)}
          />
        ))}
      </View>
      <SectionHeader title={t('wallet.process.title')} />
      <Card style={styles.process}>
        {PROCESS_STEPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="points"
            title={t(`wallet.process.${name}.title`)}
            caption={t(`wallet.process.${name}.caption`)}
          />
        ))}
      </Card>
    </RechargeFrame>
  );
}

const styles = StyleSheet.create({
  packages: { gap: spacing.sm },
  process: { paddingVertical: spacing.sm },
});
