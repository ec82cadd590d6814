import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { spacing } from '@/theme/tokens';

interface PinnedLineProps {
  /** How far the table is scrolled sideways. */
  scrollOffset: SharedValue<number>;
  style?: ViewStyle;
  children: ReactNode;
}

/** A line as wide as the screen that stays in view while the table scrolls sideways. */
export function PinnedLine({ scrollOffset, style, children }: PinnedLineProps): ReactNode {
  const { width } = useWindowDimensions();
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  return <Animated.View style={[styles.line, { width }, style, pinnedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg },
});
