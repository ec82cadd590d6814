import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'caption' | 'icon' | 'tone' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  // The whole row is the control, so the platform switch only displays the value.
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            disabled={rowProps.isDisabled}
            thumbColor={colors.switchThumb}
            trackColor={{ false: colors.borderStrong, true: colors.heroEnd }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
