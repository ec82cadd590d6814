import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { spacing, type ForegroundTone } from '@/theme/tokens';

interface KeyValueRowProps {
  label: string;
  value: string;
  tone?: ForegroundTone;
  /** Emphasizes the row as the sum of the rows above it. */
  isTotal?: boolean;
}

export function KeyValueRow({
  label,
  value,
  isTotal = false,
  tone = isTotal ? 'primary' : 'default',
}: KeyValueRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Typography
        variant={isTotal ? 'label' : 'body'}
        tone={isTotal ? 'default' : 'muted'}
        style={styles.label}
      >
        {label}
      </Typography>
      <Typography
        variant={isTotal ? 'heading' : 'bodyStrong'}
        tone={tone}
        align="right"
        isTabular
        style={styles.value}
      >
        {value}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The label wraps first, so that an amount stays on one line.
  label: { flex: 1 },
  value: { maxWidth: '70%' },
});
