import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, shadows, sizes, type ForegroundTone } from '@/theme/tokens';

interface IconButtonProps extends Pick<TouchableProps, 'style' | 'testID'> {
  icon: IconName;
  /** What the screen reader says. */
  label: string;
  onPress: () => void;
  /** `floating` is for use over a photograph. */
  variant?: 'muted' | 'plain' | 'floating';
  tone?: ForegroundTone;
  iconSize?: number;
  /** Marks unread content. Say so in `label` too. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'muted',
  tone = 'default',
  iconSize = 22,
  hasDot = false,
  isDisabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const variantStyles = {
    muted: { backgroundColor: colors.surfaceMuted },
    plain: null,
    floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  };
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, variantStyles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
      {hasDot && <View style={[styles.dot, { backgroundColor: colors.like }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
  dot: { position: 'absolute', top: 10, right: 10, width: 9, height: 9, borderRadius: radius.pill },
});
