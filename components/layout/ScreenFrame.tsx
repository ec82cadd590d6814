import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

/** The height of the pinned footer, which a form keeps clear above the keyboard. */
export const FooterHeightContext = createContext(0);

export interface ScreenFrameProps {
  /** The header pads the top safe area. Without one, the content extends under the status bar. */
  header?: ReactNode;
  banner?: ReactNode;
  /** An `ActionBar`. It stays pinned, and rises with the keyboard. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
  children: ReactNode;
}

export function ScreenFrame({
  header,
  banner,
  footer,
  background = 'background',
  children,
}: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      {header}
      {banner}
      <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
        <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset + tabBarHeight }}
          style={{ paddingBottom: bottomInset, backgroundColor: colors.surface }}
        >
          <View
            onLayout={(event) => {
              setFooterHeight(event.nativeEvent.layout.height);
            }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Returns the bottom safe area, or 0 in a tab, where the tab bar already covers it. */
function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
