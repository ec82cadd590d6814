import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LabeledAction } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, sizes, spacing, type Tone } from '@/theme/tokens';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, title, tone = 'info', icon, action, style }: NoticeProps): ReactNode {
  const { tints } = useTheme();
  const isError = tone === 'danger';
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: tints[tone] }, style]}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle-outline'} size={18} tone={tone} />
      <View style={styles.texts}>
        {title ? (
          <Typography variant="label" tone={tone}>
            {title}
          </Typography>
        ) : null}
        <Typography variant="caption" tone={tone} role={isError ? 'alert' : undefined}>
          {message}
        </Typography>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Typography variant="label" tone={tone} align="right">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '48%',
    justifyContent: 'center',
  },
});
