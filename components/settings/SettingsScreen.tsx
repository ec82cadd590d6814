import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TabHeader } from '@/components/layout/TabHeader';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useCurrentUser } from '@/contexts/SessionContext';

import { AccountSettings } from './AccountSettings';
import { DisplaySettings } from './DisplaySettings';
import { NotificationSettings } from './NotificationSettings';
import { ProfileCard } from './ProfileCard';

/** A tab for designers; reps open it from More. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const isDesigner = useCurrentUser().role === 'designer';
  const title = t('common.tabs.settings');

  return (
    <ScreenFrame
      header={isDesigner ? <TabHeader title={title} /> : <ScreenHeader title={title} />}
      banner={<ConnectionBanner />}
    >
      <ScreenScrollView>
        <ProfileCard />
        <NotificationSettings />
        <DisplaySettings />
        <Card>
          {isDesigner && (
            <ListRow
              icon="ban-outline"
              tone="neutral"
              title={t('settings.blockedReps')}
              onPress={() => router.push('/designer/blocked-reps')}
            />
          )}
          <LegalLinks />
        </Card>
        <AccountSettings />
        <Typography variant="caption" tone="muted" align="center">
          {[t('common.appName'), Constants.expoConfig?.version].join(' ')}
        </Typography>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
