import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

/** The padded, scrolling body of a screen that has neither a form nor a long list. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.content}>
      {children}
    </ScrollView>
  );
}

export const screenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14, padding: spacing.lg, paddingBottom: spacing.xxl },
});
