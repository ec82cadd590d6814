import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button, type LabeledAction } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme/tokens';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the right, such as a count. */
  caption?: string;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, caption, action, style }: SectionHeaderProps): ReactNode {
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
      {action && <Button {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  caption: { maxWidth: '50%' },
});
