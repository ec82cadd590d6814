import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { HeroGradient } from '@/components/ui/HeroGradient';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, sizes, spacing, type ThemeColors } from '@/theme/tokens';

export type ButtonVariant =
  'gradient' | 'solid' | 'tinted' | 'outline' | 'danger' | 'dangerTinted' | 'onHero' | 'text' | 'textMuted';

interface ButtonColors {
  background: keyof ThemeColors;
  foreground: keyof ThemeColors;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  gradient: { background: 'heroMiddle', foreground: 'onHero' },
  solid: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  outline: { background: 'surface', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerTinted: { background: 'dangerTint', foreground: 'danger' },
  onHero: { background: 'onHero', foreground: 'heroMiddle' },
  text: { background: 'transparent', foreground: 'primary' },
  textMuted: { background: 'transparent', foreground: 'textMuted' },
};

const DISABLED_COLORS: ButtonColors = { background: 'surfaceMuted', foreground: 'textMuted' };

/** A labelled action that an empty state, a notice or a toast offers. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps
  extends
    LabeledAction,
    Pick<TouchableProps, 'style' | 'testID' | 'accessibilityLabel' | 'accessibilityHint'> {
  variant?: ButtonVariant;
  /** `regular` is 52 high, `compact` 44. */
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'solid',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isTextOnly = variant === 'text' || variant === 'textMuted';
  const { background, foreground } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const color = colors[foreground];

  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[
        styles.button,
        size === 'compact' && styles.compact,
        isTextOnly ? styles.textOnly : { backgroundColor: colors[background] },
        variant === 'onHero' && styles.onHero,
        variant === 'outline' && [styles.outline, { borderColor: colors.border }],
        style,
      ]}
    >
      {variant === 'gradient' && !isDisabled && <HeroGradient />}
      {isLoading && <ActivityIndicator size="small" color={color} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isTextOnly ? 16 : 20} color={color} />}
      <Typography
        variant={isTextOnly ? 'label' : 'bodyStrong'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  textOnly: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  outline: { borderWidth: 1 },
  onHero: { marginTop: spacing.sm },
  label: { flexShrink: 1 },
});
