import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { InboxEntry, NotificationType, PushData } from '@/domain/notification';
import { useFormatters } from '@/hooks/useFormatters';
import { formatNotificationText } from '@/locales/notification-text';
import { radius, spacing, type Tone } from '@/theme/tokens';

const TYPE_APPEARANCES: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  new_project: { icon: 'flash-outline', tone: 'points' },
  new_proposal: { icon: 'document-text-outline', tone: 'info' },
  like: { icon: 'heart-outline', tone: 'like' },
  viewed: { icon: 'eye-outline', tone: 'info' },
  accepted: { icon: 'checkmark-circle-outline', tone: 'primary' },
  progress: { icon: 'flag-outline', tone: 'neutral' },
  recharge: { icon: 'wallet-outline', tone: 'points' },
};

interface InboxRowProps {
  entry: InboxEntry;
  onOpen: (notification: Omit<PushData, 'userId'>) => void;
}

export const InboxRow = memo(function InboxRow({ entry, onOpen }: InboxRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRelativeTime } = useFormatters();
  const { title, body } = formatNotificationText(t, entry);
  const time = formatRelativeTime(entry.createdAt);

  return (
    <Card
      accessibilityLabel={[...(entry.read ? [] : [t('inbox.unread')]), title, body, time].join(', ')}
      onPress={() => onOpen({ notificationId: entry.id, event: entry.event, refId: entry.refId })}
      style={styles.row}
    >
      <IconTile {...TYPE_APPEARANCES[entry.type]} />
      <View style={styles.texts}>
        <Typography variant={entry.read ? 'body' : 'bodyStrong'} numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="caption" tone="muted" numberOfLines={3}>
          {body}
        </Typography>
        <Typography variant="caption" tone={entry.read ? 'muted' : 'info'}>
          {time}
        </Typography>
      </View>
      {!entry.read && <View style={[styles.unreadDot, { backgroundColor: colors.info }]} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm, padding: 14 },
  texts: { flex: 1, gap: 2 },
  unreadDot: { width: 9, height: 9, marginTop: 7, borderRadius: radius.pill },
});
