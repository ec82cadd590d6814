import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, sizes, spacing } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shares its row equally with its siblings, for a label of a few letters. */
  isFlexible?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A picture 26 wide before the label. */
  swatch?: ReactNode;
  /** `radio` and `checkbox` report `isSelected` as checked, `button` as selected. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibilityLabel?: string;
}

/** The pill is 38 high inside a touch target of 44, so wrapped rows of chips need almost no row gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled = false,
  isFlexible = false,
  icon,
  trailingIcon,
  swatch,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const tone = isSelected ? 'primary' : 'default';
  const selectionState = role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      {...selectionState}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.target,
        isFlexible && styles.flexibleTarget,
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      <View
        style={[
          styles.pill,
          isFlexible && styles.flexiblePill,
          swatch !== undefined && styles.pillWithSwatch,
          isSelected
            ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        {swatch}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Typography variant="label" tone={tone} style={styles.label}>
          {label}
        </Typography>
        {isDisabled && isSelected && <Icon name="lock-closed" size={14} tone={tone} />}
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={isSelected ? 'primary' : 'muted'} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  disabled: { opacity: 0.45 },
  pill: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
  flexibleTarget: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  flexiblePill: { minWidth: 0, paddingHorizontal: 0 },
  pillWithSwatch: { paddingLeft: 6 },
  label: { flexShrink: 1 },
});
