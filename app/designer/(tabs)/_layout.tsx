import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleTabs } from '@/components/layout/RoleTabs';

/** The tab under a screen that a link or a push opened. */
export const unstable_settings = { anchor: 'projects' };

export default function DesignerTabsLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <RoleTabs
      tabs={[
        { name: 'projects', label: t('common.tabs.projects'), icon: 'home' },
        { name: 'liked', label: t('common.tabs.liked'), icon: 'heart' },
        { name: 'brands', label: t('common.tabs.brands'), icon: 'grid' },
        { name: 'history', label: t('common.tabs.history'), icon: 'time' },
        { name: 'settings', label: t('common.tabs.settings'), icon: 'settings' },
      ]}
    />
  );
}
