import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, sizes } from '@/theme/tokens';
import { playSelectionHaptic } from '@/utils/haptics';

interface LikeButtonProps {
  isLiked: boolean;
  onChange: (isLiked: boolean) => void;
  /** `tile` is the tinted square of an action bar. */
  variant?: 'plain' | 'tile';
  /** Replaces "Like" or "Unlike", to name the item in a list. */
  accessibilityLabel?: string;
}

export function LikeButton({
  isLiked,
  onChange,
  variant = 'plain',
  accessibilityLabel,
}: LikeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const scale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const tone = isLiked ? 'like' : 'neutral';

  function toggleLike(): void {
    playSelectionHaptic();
    scale.set(
      withSequence(
        withTiming(isLiked ? 0.8 : 1.35, { duration: 90 }),
        withSpring(1, { duration: 300, dampingRatio: 0.5 }),
      ),
    );
    onChange(!isLiked);
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? t(isLiked ? 'common.unlike' : 'common.like')}
      aria-selected={isLiked}
      onPress={toggleLike}
      style={[styles.button, variant === 'tile' && [styles.tile, { backgroundColor: tints[tone] }]]}
    >
      <Animated.View style={heartStyle}>
        <Icon name={isLiked ? 'heart' : 'heart-outline'} size={variant === 'tile' ? 24 : 22} tone={tone} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: { minWidth: 56, minHeight: sizes.control, borderRadius: radius.md },
});
