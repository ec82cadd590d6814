import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import { ProfileCard } from './ProfileCard';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScreenFrame header={<TabHeader title={t('common.tabs.more')} />} banner={<ConnectionBanner />}>
      <ScreenScrollView>
        <ProfileCard />
        <Card>
          <ListRow
            icon="time-outline"
            title={t('common.tabs.history')}
            caption={t('settings.more.history')}
            onPress={() => router.push('/rep/history')}
          />
          <ListRow
            icon="notifications-outline"
            tone="info"
            title={t('inbox.title')}
            caption={t('settings.more.inbox')}
            onPress={() => router.push('/notifications')}
          />
          <ListRow
            icon="settings-outline"
            tone="points"
            title={t('common.tabs.settings')}
            caption={t('settings.more.settings')}
            onPress={() => router.push('/rep/settings')}
          />
        </Card>
        <Card>
          <LegalLinks />
        </Card>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
