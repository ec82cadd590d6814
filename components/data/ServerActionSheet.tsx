import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useIsOffline } from '@/hooks/useIsOffline';

export interface ServerSheetAction extends SheetAction {
  needsConnection?: boolean;
}

interface ServerActionSheetProps extends ComponentProps<typeof ActionSheet> {
  actions: readonly ServerSheetAction[];
}

/** An `ActionSheet` that, offline, disables each action with `needsConnection` and says why. */
export function ServerActionSheet({ actions, ...sheetProps }: ServerActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <ActionSheet
      {...sheetProps}
      actions={actions.map((action) =>
        isOffline && action.needsConnection
          ? { ...action, isDisabled: true, caption: t('common.offline.actionDisabled') }
          : action,
      )}
    />
  );
}
