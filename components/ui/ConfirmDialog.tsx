import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Overlay } from '@/components/ui/Overlay';
import { Typography } from '@/components/ui/Typography';
import type { ConfirmOptions } from '@/contexts/ConfirmContext';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

interface ConfirmDialogProps extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

/** Screens open it through `useConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'default',
  icon,
  onResult,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isDanger = variant === 'danger';
  const defaultIcon = isDanger ? 'alert-circle-outline' : 'help-circle-outline';

  function handleCancel(): void {
    onResult(false);
  }

  return (
    <Overlay placement="center" onClose={handleCancel}>
      <Animated.View
        role="alertdialog"
        entering={FadeIn.duration(160)}
        exiting={FadeOut.duration(120)}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <IconTile icon={icon ?? defaultIcon} tone={isDanger ? 'danger' : 'primary'} size={52} />
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          {message ? <Typography tone="muted">{message}</Typography> : null}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDanger ? 'danger' : 'solid'}
          onPress={() => {
            onResult(true);
          }}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={handleCancel} />
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    gap: spacing.sm,
    marginBottom: spacing.xxxl,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingBottom: spacing.md },
});
