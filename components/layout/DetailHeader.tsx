import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

/** How far the sheet covers the hero. Keep a label in the hero at least this far from its bottom edge. */
export const DETAIL_SHEET_OVERLAP = radius.xl;

interface DetailHeaderProps {
  /** A full-width carousel or picture, which sets its own height. */
  hero: ReactNode;
  children: ReactNode;
}

/** The hero and the rounded sheet over it: the first child of a ScrollView, or a list's header. */
export function DetailHeader({ hero, children }: DetailHeaderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      {hero}
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.md,
    marginTop: -DETAIL_SHEET_OVERLAP,
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
});
