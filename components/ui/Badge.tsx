import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, type Tone } from '@/theme/tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

/** A status: a tinted pill with a dot and a word. */
export function Badge({ label, tone = 'primary', style }: BadgeProps): ReactNode {
  const { foregrounds, tints } = useTheme();
  // The outer row keeps the pill at its content's width in a column, and follows `alignItems` in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: tints[tone] }]}>
        <View style={[styles.dot, { backgroundColor: foregrounds[tone] }]} />
        <Typography variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
