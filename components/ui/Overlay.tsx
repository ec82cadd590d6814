import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Portal } from '@/components/ui/PortalHost';
import { useTheme } from '@/contexts/ThemeContext';
import { spacing } from '@/theme/tokens';

interface OverlayProps {
  placement: 'flex-end' | 'center';
  /** Called on a backdrop press, hardware back, `closePortals` and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop of a sheet or a dialog. It keeps its content above the keyboard. */
export function Overlay({ placement, onClose, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Subscribing once keeps the listeners in opening order, so hardware back closes the top overlay.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
    };
  }, []);

  return (
    <Portal onClose={onClose}>
      <Animated.View
        entering={FadeIn.duration(160)}
        exiting={FadeOut.duration(160)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        pointerEvents="box-none"
        style={[styles.content, { justifyContent: placement, paddingTop: insets.top + spacing.xxl }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
