import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/layout/RoleTabs';

/** The tab under a screen that a link or a push opened. */
export const unstable_settings = { anchor: 'feed' };

export default function RepTabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'feed', label: t('common.tabs.feed'), icon: 'home' },
        { name: 'proposals', label: t('common.tabs.proposals'), icon: 'document-text' },
        { name: 'brands', label: t('common.tabs.brands'), icon: 'grid' },
        { name: 'wallet', label: t('common.tabs.wallet'), icon: 'wallet' },
        { name: 'more', label: t('common.tabs.more'), icon: 'menu' },
      ]}
    />
  );
}
