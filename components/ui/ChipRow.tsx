import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ChipRowProps {
  /** The parent's horizontal padding. The row extends over it, so chips scroll to the screen's edge. */
  parentPadding?: number;
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** One line of chips that scrolls horizontally. */
export function ChipRow({ parentPadding = spacing.lg, ref, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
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
