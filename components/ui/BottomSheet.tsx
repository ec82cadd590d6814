import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

const CLOSE_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  caption?: string;
  /** Stays pinned under the scrolling content. */
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  /**
   * Rendered in the portal host, one commit after the caller. Keep the state of a text input in a component
   * inside the sheet (form fields already do), or the delay interrupts Hangul composition.
   */
  children: ReactNode;
}

export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps): ReactNode {
  if (!isVisible) return null;
  return (
    <Overlay placement="flex-end" onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

function SheetPanel({
  onClose,
  title,
  caption,
  footer,
  isScrollable = true,
  children,
}: Omit<BottomSheetProps, 'isVisible'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => {
          dragOffset.set(Math.max(0, dy));
        },
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => {
          dragOffset.set(withSpring(0));
        },
        onPanResponderRelease: (_event, { dy }) => {
          dragOffset.set(withSpring(0));
          if (dy > CLOSE_DRAG_DISTANCE) onClose();
        },
      }),
    [dragOffset, onClose],
  );

  return (
    <Animated.View
      entering={SlideInDown.springify(280).dampingRatio(1)}
      exiting={SlideOutDown.duration(180)}
      style={styles.shrinkable}
    >
      <Animated.View
        role="dialog"
        style={[
          styles.panel,
          { backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, spacing.lg) },
          dragStyle,
        ]}
      >
        <View {...dragResponder.panHandlers}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            <View style={styles.titles}>
              <Typography variant="title" role="heading" numberOfLines={3}>
                {title}
              </Typography>
              {caption ? (
                <Typography variant="caption" tone="muted">
                  {caption}
                </Typography>
              ) : null}
            </View>
            <IconButton
              icon="close"
              variant="plain"
              tone="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.shrinkable}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.shrinkable, styles.content]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexGrow: 0, flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  handle: { alignSelf: 'center', width: 48, height: 5, marginTop: 10, borderRadius: radius.pill },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, gap: 2, paddingTop: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
