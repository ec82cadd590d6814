import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useHasUnreadEntries } from '@/hooks/useHasUnreadEntries';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { BalancePill } from './BalancePill';
import { ScreenHeader } from './ScreenHeader';

interface TabHeaderProps {
  title: string;
  /** The default is the user's company and role, or the company alone with large text. */
  caption?: string;
  hidesBalance?: boolean;
}

/** The header of a tab: the logo, the inbox bell and, for a rep, the balance. */
export function TabHeader({ title, caption, hidesBalance = false }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasUnreadEntries = useHasUnreadEntries();
  const isLargeText = useIsLargeText();
  const defaultCaption = isLargeText ? user.company : `${user.company} · ${t(`catalog.role.${user.role}`)}`;

  return (
    <ScreenHeader
      leading="logo"
      title={title}
      caption={caption ?? defaultCaption}
      right={
        <>
          {user.role === 'rep' && !hidesBalance && (
            <BalancePill onPress={() => router.navigate('/rep/wallet')} />
          )}
          <IconButton
            icon="notifications-outline"
            label={t(hasUnreadEntries ? 'inbox.openUnread' : 'inbox.title')}
            hasDot={hasUnreadEntries}
            onPress={() => router.push('/notifications')}
          />
        </>
      }
    />
  );
}
