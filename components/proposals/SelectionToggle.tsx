import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, shadows, sizes } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

interface SelectionToggleProps {
  label: string;
  isSelected: boolean;
  onToggle: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A round checkbox that stays visible over any photograph. */
export function SelectionToggle({ label, isSelected, onToggle, style }: SelectionToggleProps): ReactNode {
  const { colors } = useTheme();

  function handlePress(): void {
    playSelectionHaptic();
    onToggle();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.circle,
          { borderColor: colors.surface, backgroundColor: isSelected ? colors.primary : colors.surfaceMuted },
        ]}
      >
        <Icon name={isSelected ? 'checkmark' : 'add'} size={16} tone={isSelected ? 'onPrimary' : 'muted'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
