import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/utils/navigate-back';

interface TransferActionBarProps {
  /** Why another recharge cannot be requested. */
  restriction?: string | null;
  onRequestAnother: () => void;
}

/** A pending and a credited recharge share these buttons, because the credit can arrive just before a tap. */
export function TransferActionBar({
  restriction = null,
  onRequestAnother,
}: TransferActionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionBar hint={restriction}>
      <Button
        variant="outline"
        label={t('wallet.transfer.requestAnother')}
        isDisabled={restriction !== null}
        onPress={onRequestAnother}
      />
      <Button label={t('common.done')} onPress={navigateBack} />
    </ActionBar>
  );
}
