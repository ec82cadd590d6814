import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { useBannerLayoutHandler } from './offline-banner-heights';

interface OfflineBannerProps {
  /** When the displayed data was last received from the server, in epoch milliseconds. */
  savedAt?: number | null;
}

export function OfflineBanner({ savedAt }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { formatDateTime } = useFormatters();
  const handleLayout = useBannerLayoutHandler();
  const title = t('common.offline.title');
  useAnnouncement(title);

  return (
    <View onLayout={handleLayout} style={[styles.banner, { backgroundColor: tints.warning }]}>
      <Icon name="cloud-offline-outline" size={16} tone="warning" />
      <Typography variant="captionStrong" tone="warning">
        {title}
      </Typography>
      <Typography variant="caption" tone="warning" style={styles.detail}>
        {savedAt
          ? t('common.offline.savedAt', { time: formatDateTime(savedAt) })
          : t('common.offline.noConnection')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  detail: { flex: 1 },
});
