import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFrame, type ScreenFrameProps } from '@/components/layout/ScreenFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';
import { navigateBack } from '@/utils/navigate-back';

const TITLE_BAR_SCROLL_OFFSET = 150;

export interface DetailScrollProps {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollEventThrottle: number;
}

interface DetailFrameProps extends Pick<ScreenFrameProps, 'banner' | 'footer'> {
  /** Appears in a solid bar once the hero has scrolled away. */
  title?: string;
  /** Shows the "more" button. */
  onMorePress?: () => void;
  /** Spread the argument on the ScrollView or FlashList. A state that does not scroll is a plain node. */
  children: ReactNode | ((scrollProps: DetailScrollProps) => ReactNode);
}

/** The frame of a screen that starts with a `DetailHeader`: round buttons float over the hero. */
export function DetailFrame({ title, onMorePress, banner, footer, children }: DetailFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const buttonVariant = isScrolled ? 'muted' : 'floating';
  const scrollProps: DetailScrollProps = {
    onScroll: (event) => {
      setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_BAR_SCROLL_OFFSET);
    },
    scrollEventThrottle: 16,
  };

  return (
    <ScreenFrame footer={footer}>
      <View style={styles.top}>
        {!isScrolled && (
          <LinearGradient
            colors={[colors.statusBarScrim, colors.statusBarScrimEnd]}
            style={[styles.statusBarScrim, { height: insets.top * 1.4 }]}
          />
        )}
        <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
          {isScrolled && (
            <Animated.View
              entering={FadeIn.duration(140)}
              exiting={FadeOut.duration(140)}
              style={[
                StyleSheet.absoluteFill,
                styles.barBackground,
                { backgroundColor: colors.surface, borderColor: colors.border },
              ]}
            />
          )}
          <IconButton
            icon="arrow-back"
            variant={buttonVariant}
            label={t('common.back')}
            onPress={navigateBack}
          />
          <View style={styles.title}>
            {isScrolled && (
              <Typography variant="heading" numberOfLines={1}>
                {title}
              </Typography>
            )}
          </View>
          {onMorePress && (
            <IconButton
              icon="ellipsis-horizontal"
              variant={buttonVariant}
              label={t('common.more')}
              onPress={onMorePress}
            />
          )}
        </View>
        <View style={!isScrolled && styles.floatingBanner}>{banner}</View>
      </View>
      {typeof children === 'function' ? children(scrollProps) : children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  barBackground: { borderBottomWidth: 1 },
  floatingBanner: { marginHorizontal: spacing.lg, borderRadius: radius.md, overflow: 'hidden' },
  title: { flex: 1, pointerEvents: 'none' },
});
