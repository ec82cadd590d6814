import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';

import { spacing } from '@/theme/tokens';

interface ChipRowProps {
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** One line of chips that scrolls horizontally. It extends over the padding of its screen or card. */
export function ChipRow({ ref, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
