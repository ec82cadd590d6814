import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

/** The padded, scrolling body of a screen that has neither a form nor a long list. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[screenStyles.content, contentContainerStyle]}
    />
  );
}

export const screenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: 14, padding: spacing.lg, paddingBottom: spacing.xxl },
});
