import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme/tokens';

/** One block of a skeleton. The default is a line of text. */
export function Skeleton({
  width = '100%',
  height = 12,
  borderRadius = radius.sm,
}: Pick<ViewStyle, 'width' | 'height' | 'borderRadius'>): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}

/** Pulses its blocks together, and reports them to screen readers as one loading indicator. */
export function SkeletonGroup({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={pulseStyle}
    >
      <View style={style}>{children}</View>
    </Animated.View>
  );
}
