import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/tokens';

/** Chips that wrap onto several lines. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: 2 },
});
