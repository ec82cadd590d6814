import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/tokens';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the right, such as a count. */
  caption?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, caption, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <Typography variant="heading" role="heading" style={styles.title}>
        {title}
      </Typography>
      {caption ? (
        <Typography variant="caption" tone="muted" align="right" numberOfLines={2} style={styles.caption}>
          {caption}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  caption: { maxWidth: '50%' },
});
