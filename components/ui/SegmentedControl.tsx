import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, shadows, spacing } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

interface SegmentedControlProps<TValue extends string> {
  options: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<TValue>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
              ]}
            >
              <Typography
                variant="label"
                tone={isSelected ? 'default' : 'muted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.md },
  target: { flex: 1, minHeight: 46, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.sm },
});
