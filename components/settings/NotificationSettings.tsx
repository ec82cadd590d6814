import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SectionCard } from '@/components/ui/SectionCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import type { Role } from '@/domain/catalog';
import { getErrorCode } from '@/domain/errors';
import type { NotificationType } from '@/domain/notification';
import { isPushAllowed } from '@/domain/user';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUpdateUser } from '@/hooks/useProfileRequests';
import { useIsPushRefused } from '@/hooks/usePushRegistration';

const RECEIVED_TYPES: Record<Role, NotificationType[]> = {
  designer: ['new_proposal', 'progress'],
  rep: ['new_project', 'viewed', 'like', 'accepted', 'progress', 'recharge'],
};

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatErrorCode } = useFormatters();
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const isPushRefused = useIsPushRefused();

  // Each switch writes at once, even while the write of another is pending.
  function saveChanges(changes: Parameters<typeof updateUser>[0]): void {
    updateUser(changes).catch((error: unknown) =>
      showToast({ tone: 'error', message: formatErrorCode(getErrorCode(error)) }),
    );
  }

  return (
    <SectionCard
      icon="notifications-outline"
      title={t('settings.push.title')}
      caption={t(isOffline ? 'common.offline.actionDisabled' : 'settings.push.caption')}
    >
      {isPushRefused && (
        <Notice
          tone="warning"
          message={t('settings.push.refused')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <View>
        {RECEIVED_TYPES[user.role].map((type) => (
          <SwitchRow
            key={type}
            title={t(`settings.push.types.${type}.title`)}
            caption={t(`settings.push.types.${type}.caption`)}
            value={isPushAllowed(user, type)}
            isDisabled={isOffline}
            onChange={(isAllowed) => saveChanges({ notifPrefs: { ...user.notifPrefs, [type]: isAllowed } })}
          />
        ))}
        {user.role === 'rep' && (
          <SwitchRow
            title={t('settings.push.digest.title')}
            caption={t('settings.push.digest.caption')}
            value={user.isDigestEnabled}
            isDisabled={isOffline}
            onChange={(isDigestEnabled) => saveChanges({ isDigestEnabled })}
          />
        )}
      </View>
    </SectionCard>
  );
}
