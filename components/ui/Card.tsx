import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, shadows, spacing } from '@/theme/tokens';

interface CardProps extends Pick<
  TouchableProps,
  'style' | 'testID' | 'accessibilityLabel' | 'accessibilityHint' | 'children'
> {
  /** `photo` has no padding and clips its content. `muted` is a flat panel inside a card or a sheet. */
  variant?: 'default' | 'photo' | 'muted';
  isSelected?: boolean;
  /** Makes the card one button. A screen reader cannot reach a control nested in it. */
  onPress?: () => void;
}

export function Card({
  variant = 'default',
  isSelected = false,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles[variant],
    variant === 'muted'
      ? { backgroundColor: colors.surfaceMuted }
      : [
          styles.raised,
          { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.border },
        ],
    style,
  ];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const styles = StyleSheet.create({
  raised: { borderWidth: 1, boxShadow: shadows.card },
  default: { padding: spacing.lg, borderRadius: radius.lg },
  muted: { padding: spacing.lg, borderRadius: radius.lg },
  photo: { borderRadius: radius.xl, overflow: 'hidden' },
});
