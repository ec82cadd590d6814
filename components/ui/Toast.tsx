import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import type { ToastOptions } from '@/contexts/ToastContext';
import { radius, shadows, sizes, spacing } from '@/theme/tokens';

import { useOfflineBannerHeight } from './offline-banner-heights';

/** At the default text size. The header grows with larger text. */
const HEADER_CLEARANCE = 68;

const TONE_APPEARANCES = {
  success: { icon: 'checkmark-circle', tone: 'primary' },
  error: { icon: 'alert-circle', tone: 'danger' },
  info: { icon: 'information-circle', tone: 'info' },
} as const;

/** Screens show it through `useToast`. It sits under the header and the Offline banner, clear of the keyboard. */
export function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const bannerHeight = useOfflineBannerHeight();
  const appearance = TONE_APPEARANCES[tone];

  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      exiting={FadeOut.duration(160)}
      style={[
        styles.toast,
        {
          top: insets.top + HEADER_CLEARANCE * Math.max(1, fontScale) + bannerHeight,
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.border,
        },
      ]}
    >
      <Icon name={appearance.icon} size={22} tone={appearance.tone} />
      <Typography variant="label" role="alert" style={styles.message}>
        {message}
      </Typography>
      {action ? (
        <Button
          label={action.label}
          variant="text"
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      ) : (
        <IconButton
          icon="close"
          iconSize={18}
          variant="plain"
          tone="muted"
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '40%', paddingHorizontal: spacing.md },
});
