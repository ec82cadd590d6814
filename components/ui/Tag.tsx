import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing, type Tone } from '@/theme/tokens';

interface TagProps {
  label: string;
  tone?: Tone;
}

/** A read-only attribute, such as "Tile · 50 m²". Place tags in a wrapping row. */
export function Tag({ label, tone = 'neutral' }: TagProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tints[tone] }]}>
      <Typography variant="captionStrong" tone={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: spacing.xs, borderRadius: radius.sm },
});
