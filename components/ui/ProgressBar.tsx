import { clamp, sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, type Tone } from '@/theme/tokens';

const SEGMENT_OPACITIES = [1, 0.68, 0.4];

interface ProgressBarProps {
  /** A fraction from 0 to 1, or several fractions that are drawn as adjacent segments. */
  value: number | readonly number[];
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone = 'primary' }: ProgressBarProps): ReactNode {
  const { colors, foregrounds } = useTheme();
  const fractions = [value].flat().filter((fraction) => fraction > 0);
  const total = clamp(sum(fractions), 0, 1);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(total * 100)}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {fractions.map((fraction, index) => (
        <View
          key={index}
          style={{
            flexGrow: fraction * 100,
            backgroundColor: foregrounds[tone],
            opacity: SEGMENT_OPACITIES[index % SEGMENT_OPACITIES.length],
          }}
        />
      ))}
      {total < 1 && <View style={{ flexGrow: (1 - total) * 100 }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
});
