import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ChipRowProps {
  /** The parent's horizontal padding. The row extends over it, so chips scroll to the screen's edge. */
  parentPadding?: number;
  children: ReactNode;
}

/** One line of chips that scrolls horizontally. */
export function ChipRow({ parentPadding = spacing.lg, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.sm },
});
